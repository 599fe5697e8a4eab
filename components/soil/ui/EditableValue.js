import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { Icon, Touchable } from '../../ui';

/** A row that ends in a pencil and can be pressed when `onEdit` is given. */
export function EditableValue({ name, valueText, onEdit, children }) {
  const { t } = useTranslation();

  if (!onEdit) {
    return (
      <View accessible style={styles.row}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('soil.editValue', { name, value: valueText })}
      style={styles.row}
      onPress={onEdit}
    >
      {children}
      <Icon name="pencil-outline" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
