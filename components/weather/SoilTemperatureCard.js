import { useTranslation } from 'react-i18next';

import { getSoilOutlook } from '../../domain/today/soilTemperature';
import { useFormatters } from '../common/hooks/useFormatters';
import { usePlanContext } from '../treatments/hooks/usePlanContext';
import { CardList, ListRow, Text } from '../ui';
import { useDayName } from './hooks/useDayName';
import { useForecast } from './hooks/useForecast';

const WINDOW_ICONS = { crabgrass: 'shield-outline', seeding: 'seed-outline' };

export function SoilTemperatureCard() {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const { freshForecast } = useForecast();
  const getDayName = useDayName();
  const outlook = getSoilOutlook(usePlanContext(), freshForecast);
  if (outlook === null) return null;
  const { temperatureC, isEstimate, windows } = outlook;

  const getStatusText = ({ status, dayKey, thresholdC }) =>
    t(`soilWindows.statuses.${status}`, {
      day: dayKey && getDayName(dayKey, freshForecast.todayKey),
      temperature: thresholdC && formatTemperature(thresholdC),
    });
  const hasConflict = windows.some(({ kind }) => kind === 'crabgrass');

  return (
    <CardList>
      <ListRow
        icon="thermometer"
        tone="warning"
        title={t('soilWindows.title')}
        subtitle={isEstimate ? t('soilWindows.estimate') : t('soilWindows.average')}
        trailing={<Text variant="section">{formatTemperature(temperatureC)}</Text>}
      />
      {windows.map((soilWindow) => (
        <ListRow
          key={soilWindow.kind}
          icon={WINDOW_ICONS[soilWindow.kind]}
          tone={soilWindow.status === 'open' ? 'primary' : 'neutral'}
          title={t(`soilWindows.kinds.${soilWindow.kind}`)}
          subtitle={getStatusText(soilWindow)}
        >
          {hasConflict && soilWindow.kind === 'seeding' && (
            <Text variant="caption" color="warning">
              {t('soilWindows.conflict')}
            </Text>
          )}
        </ListRow>
      ))}
    </CardList>
  );
}
