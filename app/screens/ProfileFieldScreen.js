import { Screen } from '../../components/ui';

export function ProfileFieldScreen() {
  return <Screen />;
}
