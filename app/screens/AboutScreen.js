import { useOpenLink } from '../../components/settings/hooks/useOpenLink';
import { AboutView } from '../../components/settings/ui/AboutView';
import { useServices } from '../../stores/AppContext';

export function AboutScreen({ navigation }) {
  const { device } = useServices();
  const openLink = useOpenLink();

  return <AboutView version={device.appVersion} onBack={navigation.goBack} onOpenLink={openLink} />;
}
