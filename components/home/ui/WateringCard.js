import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LEVEL_AMOUNTS_MM } from '../../../domain/watering/waterLog';
import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { CardList, ListRow, Text } from '../../ui';
import { useAdviceText } from '../../watering/hooks/useAdviceText';
import { ProgressRing } from './ProgressRing';

export function WateringCard({ progress, advice, onPress }) {
  const { t } = useTranslation();
  const { formatDepth, formatDepthValue } = useFormatters();
  const getAdviceText = useAdviceText();
  const adviceText = advice && getAdviceText(advice);
  const { totalMm, targetMm, remainingMm, ratio } = progress;

  function getRemainingText() {
    if (remainingMm === 0) return t('home.targetReached');
    // Less than a Light watering can round to "0 in".
    if (remainingMm < LEVEL_AMOUNTS_MM.light) return t('home.targetNear');
    return t('home.remainingWater', { amount: formatDepth(remainingMm) });
  }

  return (
    <CardList>
      <ListRow
        leading={<ProgressRing ratio={ratio} />}
        title={t('home.weekProgress', {
          total: formatDepthValue(totalMm),
          target: formatDepth(targetMm),
        })}
        subtitle={!adviceText && getRemainingText()}
        onPress={onPress}
      >
        {adviceText && (
          <Text variant="bodyStrong" color="info">
            {adviceText.title}
          </Text>
        )}
      </ListRow>
      {adviceText && (
        <Text variant="caption" color="secondaryText" style={styles.reason}>
          {adviceText.reason}
        </Text>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({ reason: { paddingVertical: SPACING.md } });
