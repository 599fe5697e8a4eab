import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { Text, Touchable } from '../../ui';
import { CREDITS } from '../credits';

/** Links to a source and to its licence. */
export function CreditRow({ creditId, onOpenLink }) {
  const { t } = useTranslation();
  const { source, url, license } = CREDITS[creditId];

  return (
    <View style={styles.row}>
      <Touchable role="link" style={[styles.link, styles.source]} onPress={() => onOpenLink(url)}>
        <Text variant="bodyStrong" color="primary">
          {t(`about.sources.${creditId}`, { source })}
        </Text>
      </Touchable>
      <Touchable role="link" style={styles.link} onPress={() => onOpenLink(license.url)}>
        <Text variant="caption" color="secondaryText" style={styles.license}>
          {license.name}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
  source: { flex: 1 },
  license: { textDecorationLine: 'underline' },
});
