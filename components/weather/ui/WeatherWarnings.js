import { useTranslation } from 'react-i18next';

import { DRY_WEEK_MM, listWarnings } from '../../../domain/weather/warnings';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Banner } from '../../ui';
import { useDayName } from '../hooks/useDayName';

const WARNING_STYLES = {
  frost: { icon: 'snowflake', tone: 'info' },
  heat: { icon: 'thermometer-high', tone: 'danger' },
  heavyRain: { icon: 'weather-pouring', tone: 'warning' },
  dryWeek: { icon: 'water-off-outline', tone: 'warning' },
};

export function WeatherWarnings({ forecast, kinds = Object.keys(WARNING_STYLES) }) {
  const { t } = useTranslation();
  const { formatRain } = useFormatters();
  const getDayName = useDayName();

  return listWarnings(forecast)
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ kind, dayKey }) => (
      <Banner
        key={kind}
        {...WARNING_STYLES[kind]}
        message={t(`weather.warnings.${kind}`, {
          day: dayKey && getDayName(dayKey, forecast.todayKey),
          amount: formatRain(DRY_WEEK_MM),
        })}
      />
    ));
}
