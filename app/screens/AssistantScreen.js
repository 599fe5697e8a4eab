import { Screen } from '../../components/ui';

export function AssistantScreen() {
  return <Screen />;
}
