import { ScrollView, useWindowDimensions } from 'react-native';

/** Scrolls a notice in a fixed header or footer, which with large text could fill the window. */
export function PinnedNotice({ children }) {
  const { height: windowHeight } = useWindowDimensions();

  return (
    <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0, maxHeight: windowHeight / 3 }}>
      {children}
    </ScrollView>
  );
}
