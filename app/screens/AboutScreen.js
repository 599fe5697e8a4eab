import { Screen } from '../../components/ui';

export function AboutScreen() {
  return <Screen />;
}
