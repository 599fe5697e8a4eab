import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { Chip, Row, Text } from '../../ui';

/** `options` are `{ value, label }`. `isLabelHidden` leaves `label` to screen readers. */
export function ChoiceChips({ label, isLabelHidden = false, options, value, onChange }) {
  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      )}
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
});
