import { Screen } from '../../components/ui';

export function PersonalizeScreen() {
  return <Screen />;
}
