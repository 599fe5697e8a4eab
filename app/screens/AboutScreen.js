import { AboutView } from '../../components/settings/ui/AboutView';
import { useOpenLink } from '../../components/common/hooks/useOpenLink';
import { useServices } from '../../stores/AppContext';

export function AboutScreen({ navigation }) {
  const { device } = useServices();
  const openLink = useOpenLink();

  return <AboutView version={device.appVersion} onBack={navigation.goBack} onOpenLink={openLink} />;
}
