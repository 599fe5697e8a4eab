import { Screen } from '../../components/ui';

export function CompareScreen() {
  return <Screen />;
}
