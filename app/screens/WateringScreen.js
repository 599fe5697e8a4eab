import { Screen } from '../../components/ui';

export function WateringScreen() {
  return <Screen />;
}
