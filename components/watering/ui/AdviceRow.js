import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';
import { useAdviceText } from '../hooks/useAdviceText';

const ADVICE_BADGES = {
  waterToday: { icon: 'sprinkler-variant', tone: 'info' },
  waterTomorrow: { icon: 'sprinkler-variant', tone: 'info' },
  waitForRain: { icon: 'weather-rainy', tone: 'info' },
  waitForThaw: { icon: 'snowflake', tone: 'info' },
  coveredByRain: { icon: 'water-check', tone: 'primary' },
  moist: { icon: 'water-check', tone: 'primary' },
  dormant: { icon: 'sleep', tone: 'neutral' },
};

export function AdviceRow({ advice, hasLocation, onChooseLocation }) {
  const { t } = useTranslation();
  const getAdviceText = useAdviceText();

  if (advice === null) {
    return (
      <ListRow
        icon={hasLocation ? 'cloud-off-outline' : 'map-marker-outline'}
        tone="neutral"
        title={t('watering.advice.none')}
        subtitle={hasLocation ? t('watering.reasons.none') : t('weather.missing.noLocation')}
        onPress={hasLocation ? undefined : onChooseLocation}
      />
    );
  }

  const { title, reason } = getAdviceText(advice);
  return <ListRow {...ADVICE_BADGES[advice.kind]} title={title} subtitle={reason} />;
}
