import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/theme';
import { RADIUS, SCREEN_MARGIN, SPACING, TOOLBAR_HEIGHT } from '../../styles/tokens';
import { ScreenFrame, useScreenContentStyle } from './ScreenFrame';

/**
 * A full-bleed `hero`, overlapped by a sheet of content. `heroHeight` excludes the status bar.
 * `toolbar` stays fixed at the top, and `heroCaption` sits on the hero just above the sheet.
 */
export function HeroScreen({
  hero,
  heroHeight,
  isHeroPhoto = false,
  heroCaption,
  toolbar,
  footer,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const contentStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });
  const [isScrolled, setIsScrolled] = useState(false);
  // A photo can be of any colour, a white lab report included.
  const isStatusBarShaded = isHeroPhoto && !isScrolled;

  // The toolbar gets a background when the hero's text or the sheet reaches it.
  const scrollThreshold = heroCaption ? heroHeight / 3 : heroHeight - TOOLBAR_HEIGHT;
  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > scrollThreshold);

  return (
    <ScreenFrame footer={footer}>
      {isFocused && isStatusBarShaded && <StatusBar style="light" />}
      <View style={[styles.topBar, isScrolled && styles.scrolledTopBar]}>
        <View style={[{ height: top }, isStatusBarShaded && styles.statusBarShade]} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={32}
        {...scrollProps}
      >
        <View style={[styles.hero, { minHeight: top + heroHeight + RADIUS.sheet }]}>
          <View style={StyleSheet.absoluteFill}>{hero}</View>
          {heroCaption && (
            <View style={[styles.heroCaption, { marginTop: top + TOOLBAR_HEIGHT }]}>
              {heroCaption}
            </View>
          )}
        </View>
        <View style={[contentStyle, styles.sheet]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  hero: { justifyContent: 'flex-end', overflow: 'hidden' },
  heroCaption: {
    paddingHorizontal: SCREEN_MARGIN + SPACING.xs,
    paddingBottom: RADIUS.sheet + SPACING.lg,
  },
  sheet: {
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  topBar: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  statusBarShade: { backgroundColor: colors.scrim },
  scrolledTopBar: { backgroundColor: colors.background },
  toolbar: {
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
