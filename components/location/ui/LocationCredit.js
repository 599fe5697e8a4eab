import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { CREDITS } from '../../settings/credits';
import { useOpenLink } from '../../common/hooks/useOpenLink';
import { Icon, Text, Touchable } from '../../ui';

export function LocationCredit() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { source, license, url } = CREDITS.locations;

  return (
    <Touchable role="link" style={styles.link} onPress={() => openLink(url)}>
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {t('about.sources.locations', { source })} · {license.name}
      </Text>
      <Icon name="open-in-new" size={14} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
