import { Screen } from '../../components/ui';

export function CaptureScreen() {
  return <Screen />;
}
