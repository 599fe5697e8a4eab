import { useSoilEntry } from '../../components/soil/hooks/useSoilEntry';
import { SoilEntryForm } from '../../components/soil/ui/SoilEntryForm';

export function SoilEntryScreen() {
  return <SoilEntryForm {...useSoilEntry()} />;
}
