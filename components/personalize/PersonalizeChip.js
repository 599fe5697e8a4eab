import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../styles/tokens';
import { useOverlays } from '../common/hooks/useOverlays';
import { useIsPremium } from '../common/hooks/useQuota';
import { Tag, Touchable } from '../ui';

/** Opens Personalize, through the paywall for a free user. */
export function PersonalizeChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { openPaywall } = useOverlays();

  const openPersonalize = () => navigation.navigate('Personalize');
  const requestPremium = () => openPaywall({ reason: 'personalize', onUnlocked: openPersonalize });

  return (
    <Touchable
      aria-label={t('personalize.title')}
      style={styles.target}
      onPress={isPremium ? openPersonalize : requestPremium}
    >
      <Tag tone="premium" icon={isPremium ? 'creation' : 'lock'} label={t('personalize.title')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
