import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { Icon, Text, Touchable } from '../../ui';

export function ScanBar({ quota: { isPremium, remainingScans, remainingMessages }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quotaText = isPremium
    ? t('home.unlimited')
    : t('home.remainingQuota', {
        scans: t('home.scanCount', { count: remainingScans }),
        messages: t('home.messageCount', { count: remainingMessages }),
      });

  return (
    <Touchable style={styles.bar} onPress={onPress}>
      <View style={[styles.circle, styles.cameraCircle]}>
        <Icon name="camera" color="onDark" />
      </View>
      <View style={styles.text}>
        <Text variant="row" color="onDark">
          {t('home.scan')}
        </Text>
        <Text variant="caption" color="onDarkSecondary">
          {quotaText}
        </Text>
      </View>
      <View style={[styles.circle, styles.arrowCircle]}>
        <Icon name="arrow-right" size={20} color="actionBar" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.actionBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  cameraCircle: { width: 44, height: 44, backgroundColor: colors.onDarkTint },
  arrowCircle: { width: 36, height: 36, backgroundColor: colors.onDark },
  text: { flex: 1 },
}));
