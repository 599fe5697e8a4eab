import { CardList } from '../ui';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskSummary } from './hooks/useTaskSummary';
import { TaskRow } from './ui/TaskRow';

/** A card of occurrences. `onOpen` receives a task id; `onToggle` follows a change of completion. */
export function TaskList({ occurrences, onOpen, onToggle }) {
  const getTaskSummary = useTaskSummary();
  const { toggleCompletion } = useTaskActions();

  function handleToggle(occurrence) {
    toggleCompletion(occurrence);
    onToggle?.();
  }

  return (
    <CardList>
      {occurrences.map((occurrence) => (
        <TaskRow
          key={occurrence.task.id}
          occurrence={occurrence}
          {...getTaskSummary(occurrence)}
          onOpen={() => onOpen(occurrence.task.id)}
          onToggle={() => handleToggle(occurrence)}
        />
      ))}
    </CardList>
  );
}
