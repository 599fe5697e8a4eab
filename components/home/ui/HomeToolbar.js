import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../styles/tokens';
import { Icon, IconButton, Text } from '../../ui';

export function HomeToolbar({ onOpenHistory, onOpenSettings }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View style={styles.namePill}>
        <Icon name="grass" color="primary" />
        <Text variant="section" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.name}>
          {t('common.appName')}
        </Text>
      </View>
      <IconButton icon="history" label={t('home.history')} onPress={onOpenHistory} />
      <IconButton icon="cog-outline" label={t('home.settings')} onPress={onOpenSettings} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  name: { flexShrink: 1 },
  namePill: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    marginEnd: 'auto',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
