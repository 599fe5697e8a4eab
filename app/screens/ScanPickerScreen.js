import { Screen } from '../../components/ui';

export function ScanPickerScreen() {
  return <Screen />;
}
