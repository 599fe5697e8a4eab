import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOOLBAR_HEIGHT } from '../../../styles/tokens';
import { HeroScreen, LAWN_SCENE, LawnScene, Text } from '../../ui';

const CAPTION_HEIGHT = 92;
// A custom task's title can be 200 characters long.
const MAX_HEADLINE_LINE_COUNT = 6;

/** Keeps the house under the toolbar, and the white caption on the lawn however long it is. */
export function HomeHero({ headline, lawnSummary, toolbar, children }) {
  const { top } = useSafeAreaInsets();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const scale = width / LAWN_SCENE.width;
  const skyOffset = Math.max(0, (top + TOOLBAR_HEIGHT - SPACING.sm) / scale - LAWN_SCENE.roofY);
  const horizonY = (LAWN_SCENE.horizonY + skyOffset) * scale - top;

  return (
    <HeroScreen
      hero={<LawnScene skyOffset={skyOffset} />}
      heroHeight={horizonY + CAPTION_HEIGHT}
      toolbar={toolbar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      heroCaption={
        <View style={[styles.caption, { paddingTop: horizonY - TOOLBAR_HEIGHT + SPACING.lg }]}>
          <Text
            role="heading"
            variant="title"
            color="onDark"
            numberOfLines={MAX_HEADLINE_LINE_COUNT}
          >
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
