import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent for a moment after mounting, so that the second press of a double tap cannot
 * reach what the first one opened. It must be the last child.
 */
export function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A view that draws nothing is otherwise left out of the native hierarchy.
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
