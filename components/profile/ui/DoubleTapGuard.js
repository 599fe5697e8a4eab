import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Keeps the second half of a double tap from answering the question that the first half opened. */
export function DoubleTapGuard({ children }) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    // A collapsed view would move its children to another native parent when the guard lifts.
    <View collapsable={false} style={[styles.container, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocking: { pointerEvents: 'box-only' },
});
