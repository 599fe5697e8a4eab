import { useTranslation } from 'react-i18next';

import { useOverlays } from '../common/hooks/useOverlays';
import { Sheet } from '../ui';
import { useTaskForm } from './hooks/useTaskForm';
import { TaskForm } from './ui/TaskForm';

/** Edits `task` or, without one, adds a task in `month`. */
export function TaskFormSheet({ task, month, onSaved, onClose }) {
  const { t } = useTranslation();
  const { confirmDiscard } = useOverlays();

  function handleSaved(savedTask) {
    onClose();
    onSaved?.(savedTask);
  }

  const { hasChanges, ...form } = useTaskForm({ task, month, onSaved: handleSaved });

  return (
    <Sheet
      title={task ? t('tasks.edit') : t('tasks.add')}
      confirmClose={hasChanges ? confirmDiscard : undefined}
      onClose={onClose}
    >
      <TaskForm {...form} />
    </Sheet>
  );
}
