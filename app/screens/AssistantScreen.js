import { useAssistant } from '../../components/assistant/hooks/useAssistant';
import { AssistantView } from '../../components/assistant/ui/AssistantView';

export function AssistantScreen({ route }) {
  const assistant = useAssistant(route.params?.attachment);
  return <AssistantView {...assistant} />;
}
