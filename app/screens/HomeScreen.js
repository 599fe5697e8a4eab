import { useHome } from '../../components/home/hooks/useHome';
import { HomeView } from '../../components/home/ui/HomeView';
import { useWeatherSync } from '../../components/weather/hooks/useWeatherSync';

export function HomeScreen({ navigation }) {
  // Home is the first tab, so it stays mounted behind every other screen that reads the forecast.
  useWeatherSync();

  return (
    <HomeView
      home={useHome()}
      onScan={() => navigation.navigate('ScanPicker')}
      onOpenHistory={() => navigation.navigate('History')}
      onOpenSettings={() => navigation.navigate('Settings')}
      onOpenWatering={() => navigation.navigate('Watering')}
      onChooseLocation={() => navigation.navigate('ProfileField', { field: 'location' })}
    />
  );
}
