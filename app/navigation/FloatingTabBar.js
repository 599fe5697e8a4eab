import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, Text, Touchable, useIsKeyboardVisible, useTabBarOffset } from '../../components/ui';
import { createStylesHook, useTheme } from '../../styles/theme';
import {
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  SPRING,
  TAB_BAR,
} from '../../styles/tokens';

const TABS = {
  Home: { labelKey: 'tabs.home', icon: 'home' },
  Schedule: { labelKey: 'tabs.schedule', icon: 'calendar-month' },
  Watering: { labelKey: 'tabs.watering', icon: 'water' },
  Assistant: { labelKey: 'tabs.assistant', icon: 'chat' },
};

// A narrower window gives its margins to the labels.
const MIN_REGULAR_WIDTH = 375;

function Tab({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon } = TABS[routeName];
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRightToLeft } = useTheme();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const [tabWidth, setTabWidth] = useState(0);

  const highlightOffset = state.index * tabWidth * (isRightToLeft ? -1 : 1);
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(highlightOffset, SPRING) }],
  }));

  function handleLayout({ nativeEvent }) {
    setTabWidth((nativeEvent.layout.width - 2 * TAB_BAR.padding) / state.routes.length);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, isCompact && styles.compactBar, { bottom }]}>
      <View role="tablist" style={styles.pill} onLayout={handleLayout}>
        <Animated.View style={[styles.highlight, { width: tabWidth }, highlightStyle]} />
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
      <Touchable
        aria-label={t('tabs.scan')}
        style={[styles.scanButton, isCompact && styles.compactScanButton]}
        onPress={() => navigation.navigate('ScanPicker')}
      >
        <Icon name="line-scan" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    height: TAB_BAR.height,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  compactBar: { start: 6, end: 6, gap: SPACING.xs },
  pill: {
    flex: 1,
    padding: TAB_BAR.padding,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.elevatedSurface,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
  },
  highlight: {
    position: 'absolute',
    top: TAB_BAR.padding,
    bottom: TAB_BAR.padding,
    start: TAB_BAR.padding,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  tab: { flex: 1, paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
  scanButton: {
    width: TAB_BAR.height,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactScanButton: { width: 52, height: 52, alignSelf: 'center' },
}));
