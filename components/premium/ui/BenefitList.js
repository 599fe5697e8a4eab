import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { IconBadge, Text } from '../../ui';

const BENEFIT_ICONS = { scans: 'infinity', messages: 'chat-outline', plan: 'creation' };

export function BenefitList() {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <IconBadge icon={icon} />
          <Text variant="row" style={styles.label}>
            {t(`premium.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
