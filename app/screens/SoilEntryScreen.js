import { Screen } from '../../components/ui';

export function SoilEntryScreen() {
  return <Screen />;
}
