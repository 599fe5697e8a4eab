import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame, useScreenContentStyle } from './ScreenFrame';

/**
 * A screen with a fixed `header` and `footer`. A screen that renders its own list passes
 * `isScrollable={false}` and gives the list `useScreenContentStyle()`.
 */
export function Screen({ header, footer, isScrollable = true, children, ...scrollProps }) {
  const { top } = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });

  return (
    <ScreenFrame footer={footer}>
      <View style={{ paddingTop: top }}>{header}</View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </ScreenFrame>
  );
}
