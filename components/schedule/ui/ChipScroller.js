import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// React Native's own ScrollView loses the gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN } from '../../../styles/tokens';
import { Chip } from '../../ui';

/** A full-width line of chips that centres the selected one. An option is Chip props and `value`. */
export function ChipScroller({ options, value, label, isTabList = false, style, onSelect }) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollView = useRef(null);
  const [centers, setCenters] = useState({});
  const selectedCenter = centers[value];
  const hasScrolled = useRef(false);

  useEffect(() => {
    if (selectedCenter === undefined) return;
    // On a phone, layout and scroll offsets both count from the left, also in right-to-left layouts.
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollView.current.scrollTo({ x, animated: hasScrolled.current });
    hasScrolled.current = true;
  }, [selectedCenter, windowWidth]);

  function recordCenter(optionValue, { x, width }) {
    setCenters((previous) => ({ ...previous, [optionValue]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={optionValue}
          role={isTabList ? 'tab' : 'radio'}
          isSelected={optionValue === value}
          onLayout={({ nativeEvent }) => recordCenter(optionValue, nativeEvent.layout)}
          onPress={() => onSelect(optionValue)}
          {...chipProps}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, gap: 6 } });
