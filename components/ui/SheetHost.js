import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountSetterContext = createContext(null);

/** Shows sheets above `children`, and hides those from TalkBack, which ignores `aria-modal`. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountSetterContext value={setSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountSetterContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SheetCountSetterContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
