import { useTranslation } from 'react-i18next';

import { RegenerateOffer } from '../../schedule/RegenerateOffer';
import { UpNextSection } from '../../schedule/UpNextSection';
import { Banner } from '../../ui';
import { SoilTemperatureCard } from '../../weather/SoilTemperatureCard';
import { WeatherCard } from '../../weather/WeatherCard';
import { HomeHero } from './HomeHero';
import { HomeToolbar } from './HomeToolbar';
import { ScanBar } from './ScanBar';
import { WateringCard } from './WateringCard';

export function HomeView({
  home,
  onScan,
  onOpenScan,
  onOpenHistory,
  onOpenSettings,
  onOpenWatering,
  onChooseLocation,
}) {
  const { t } = useTranslation();

  return (
    <HomeHero
      headline={home.headline}
      lawnSummary={home.lawnSummary}
      toolbar={<HomeToolbar onOpenHistory={onOpenHistory} onOpenSettings={onOpenSettings} />}
    >
      <ScanBar quota={home.quota} onPress={onScan} />
      {home.unsavedScanId && (
        <Banner
          icon="content-save-outline"
          tone="warning"
          message={t('home.unsavedScan')}
          actionLabel={t('home.openUnsavedScan')}
          onAction={() => onOpenScan(home.unsavedScanId)}
        />
      )}
      <WeatherCard onChooseLocation={onChooseLocation} />
      <WateringCard progress={home.progress} advice={home.advice} onPress={onOpenWatering} />
      <RegenerateOffer />
      <UpNextSection />
      <SoilTemperatureCard />
    </HomeHero>
  );
}
