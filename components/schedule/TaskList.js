import { useTranslation } from 'react-i18next';

import { findTaskConflicts } from '../../domain/treatments/conflicts';
import { useAppStore } from '../../stores/AppContext';
import { useTodayKey } from '../shared/hooks/useEnvironment';
import { useProfile } from '../shared/hooks/useProfile';
import { CardList } from '../ui';
import { useDueText } from './hooks/useDueText';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskText } from './hooks/useTaskText';
import { TaskRow } from './ui/TaskRow';

/** A card of occurrences. `onOpen` receives a task id; `onToggle` follows a change of completion. */
export function TaskList({ occurrences, onOpen, onToggle }) {
  const { t } = useTranslation();
  const tasks = useAppStore('tasks', (state) => state.tasks);
  const profile = useProfile();
  const today = useTodayKey();
  const getTaskText = useTaskText();
  const getDueText = useDueText();
  const { toggleCompletion } = useTaskActions();

  function renderRow(occurrence) {
    const { task, status } = occurrence;
    const { title, amount } = getTaskText(task);
    const isPending = status !== 'completed';
    const interval =
      task.mowing && (task.mowing.isWeekly ? t('tasks.weekly') : t('tasks.fortnightly'));
    const details = [getDueText(occurrence), isPending && (amount ?? interval)];

    return (
      <TaskRow
        key={task.id}
        occurrence={occurrence}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        hasConflict={isPending && findTaskConflicts({ task, tasks, profile, today }).length > 0}
        onOpen={() => onOpen(task.id)}
        onToggle={() => {
          toggleCompletion(occurrence);
          onToggle?.();
        }}
      />
    );
  }

  return <CardList>{occurrences.map(renderRow)}</CardList>;
}
