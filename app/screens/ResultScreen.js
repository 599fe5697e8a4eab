import { Screen } from '../../components/ui';

export function ResultScreen() {
  return <Screen />;
}
