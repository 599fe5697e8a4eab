import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Text } from '../../ui';
import { EditableValue } from './EditableValue';
import { PhScale } from './PhScale';

/** `assessment` is that of assessPh, and null without a pH. */
export function PhReading({ ph, phMethod, assessment, onEdit }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const name = t('soil.fields.ph');
  const valueText = assessment ? formatNumber(ph, 2) : t('soil.noValue');

  return (
    <View style={styles.reading}>
      <EditableValue name={name} valueText={valueText} onEdit={onEdit}>
        <View style={styles.headline}>
          <Text variant="title">{assessment ? t('soil.phValue', { value: valueText }) : name}</Text>
          <Text color="secondaryText">
            {assessment ? t(`soil.phStatuses.${assessment.status}`) : valueText}
          </Text>
        </View>
      </EditableValue>
      {assessment && <PhScale {...assessment} />}
      {assessment && (phMethod ?? 'water') !== 'water' && (
        <Text variant="caption" color="secondaryText" style={styles.method}>
          {t('soil.waterPh', {
            method: t(`soil.phMethods.${phMethod}`),
            value: formatNumber(assessment.waterPh, 1),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  method: { marginTop: SPACING.xs },
});
