import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { SelectionMark, Text, Touchable, useIsTextLarge } from '../../ui';
import { OptionList } from './OptionList';

/** Choices side by side, or listed for large text. An option is `{ value, preview, title, subtitle? }`. */
export function PreviewCards({ options, selectedValue, onSelect }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  if (isTextLarge) {
    const rowOptions = options.map(({ value, title, subtitle }) => ({ value, title, subtitle }));
    return <OptionList options={rowOptions} selectedValue={selectedValue} onSelect={onSelect} />;
  }
  return (
    <View role="radiogroup" style={styles.cards}>
      {options.map(({ value, preview, title, subtitle }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          style={[styles.card, value === selectedValue && styles.selectedCard]}
          onPress={() => onSelect(value)}
        >
          {preview}
          <View style={styles.text}>
            <Text
              variant={subtitle ? 'row' : 'micro'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text color="secondaryText" isCentered>
                {subtitle}
              </Text>
            )}
          </View>
          <SelectionMark isSelected={value === selectedValue} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cards: { flexDirection: 'row', gap: SPACING.sm },
  card: {
    flex: 1,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  selectedCard: { borderColor: colors.primary },
  text: { flexGrow: 1, alignSelf: 'stretch', marginHorizontal: -SPACING.sm },
}));
