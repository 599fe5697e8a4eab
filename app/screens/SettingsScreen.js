import { useSettings } from '../../components/settings/hooks/useSettings';
import { SettingsView } from '../../components/settings/ui/SettingsView';

export function SettingsScreen({ navigation }) {
  const settings = useSettings();

  return (
    <SettingsView
      {...settings}
      onBack={navigation.goBack}
      onEditField={(field) => navigation.navigate('ProfileField', { field })}
      onOpenWatering={() => navigation.navigate('Main', { screen: 'Watering' }, { pop: true })}
      onOpenAbout={() => navigation.navigate('About')}
    />
  );
}
