import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { Text, Touchable, useFontScale } from '../../ui';
import { CREDITS } from '../credits';

const MIN_SOURCE_WIDTH = 130;

/** Links to a source and to its licence. */
export function CreditRow({ creditId, onOpenLink }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { source, url, license } = CREDITS[creditId];

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        style={[styles.link, styles.source, { flexBasis: MIN_SOURCE_WIDTH * fontScale }]}
        onPress={() => onOpenLink(url)}
      >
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: SPACING.md,
    justifyContent: 'center',
  },
  source: { flexGrow: 1 },
  license: { textDecorationLine: 'underline' },
});
