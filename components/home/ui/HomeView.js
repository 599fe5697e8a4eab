import { RegenerateOffer } from '../../schedule/RegenerateOffer';
import { ReminderOffer } from '../../schedule/ReminderOffer';
import { UpNextSection } from '../../schedule/UpNextSection';
import { SoilTemperatureCard } from '../../weather/SoilTemperatureCard';
import { WeatherCard } from '../../weather/WeatherCard';
import { HomeHero } from './HomeHero';
import { HomeToolbar } from './HomeToolbar';
import { ScanBar } from './ScanBar';
import { WateringCard } from './WateringCard';

export function HomeView({
  home,
  onScan,
  onOpenHistory,
  onOpenSettings,
  onOpenWatering,
  onChooseLocation,
}) {
  return (
    <HomeHero
      headline={home.headline}
      lawnSummary={home.lawnSummary}
      toolbar={<HomeToolbar onOpenHistory={onOpenHistory} onOpenSettings={onOpenSettings} />}
    >
      <ScanBar quota={home.quota} onPress={onScan} />
      <WeatherCard onChooseLocation={onChooseLocation} />
      <WateringCard progress={home.progress} advice={home.advice} onPress={onOpenWatering} />
      <RegenerateOffer />
      <UpNextSection />
      <ReminderOffer />
      <SoilTemperatureCard />
    </HomeHero>
  );
}
