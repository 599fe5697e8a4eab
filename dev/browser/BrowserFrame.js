import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

export const layoutDirectionStore = createStore(() => ({ direction: 'ltr' }));

/** Keeps the preview as narrow as a phone, and applies the layout direction. */
export function BrowserFrame({ children }) {
  const { direction } = useStore(layoutDirectionStore);

  return (
    <View dir={direction} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});
