import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../styles/tokens';
import { HeroScreen, LawnScene, Text } from '../../ui';

// In LawnScene's own units.
const SCENE = { width: 390, roofY: 104, horizonY: 186 };
const TOOLBAR_HEIGHT = 64;
const CAPTION_HEIGHT = 92;

/** Keeps the house under the toolbar, and the white caption on the lawn however long it is. */
export function HomeHero({ headline, lawnSummary, toolbar, children }) {
  const { top } = useSafeAreaInsets();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const scale = width / SCENE.width;
  const skyOffset = Math.max(0, (top + TOOLBAR_HEIGHT - SPACING.sm) / scale - SCENE.roofY);
  const horizonY = (SCENE.horizonY + skyOffset) * scale - top;

  return (
    <HeroScreen
      hero={<LawnScene skyOffset={skyOffset} />}
      heroHeight={horizonY + CAPTION_HEIGHT}
      toolbar={toolbar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      heroCaption={
        <View style={[styles.caption, { paddingTop: horizonY - TOOLBAR_HEIGHT + SPACING.lg }]}>
          <Text role="heading" variant="title" color="onDark" numberOfLines={3}>
            {headline}
          </Text>
          <Text variant="bodyStrong" color="onDark">
            {lawnSummary}
          </Text>
        </View>
      }
    >
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ caption: { gap: 2 } });
