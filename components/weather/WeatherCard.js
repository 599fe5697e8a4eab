import { useTranslation } from 'react-i18next';

import { Banner, Card } from '../ui';
import { useWeatherCard } from './hooks/useWeatherCard';
import { ForecastFooter } from './ui/ForecastFooter';
import { ForecastStrip } from './ui/ForecastStrip';
import { MissingForecast } from './ui/MissingForecast';
import { OfficialAlert } from './ui/OfficialAlert';
import { WeatherWarnings } from './ui/WeatherWarnings';

export function WeatherCard({ onChooseLocation }) {
  const { t } = useTranslation();
  const { forecast, status, onRetry } = useWeatherCard();

  if (!forecast?.days.length) {
    return (
      <MissingForecast status={status} onRetry={onRetry} onChooseLocation={onChooseLocation} />
    );
  }

  return (
    <Card>
      <ForecastStrip forecast={forecast} />
      {forecast.alerts.map((alert, index) => (
        <OfficialAlert key={`${index}:${alert.headline}`} alert={alert} />
      ))}
      <WeatherWarnings forecast={forecast} />
      {status === 'offline' && (
        <Banner icon="cloud-off-outline" tone="neutral" message={t('weather.missing.offline')} />
      )}
      {status === 'failed' && (
        <Banner
          icon="cloud-off-outline"
          tone="neutral"
          message={t('weather.missing.failed')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      )}
      <ForecastFooter forecast={forecast} />
    </Card>
  );
}
