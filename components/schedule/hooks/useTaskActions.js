import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';

export function useTaskActions() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { addTasks, updateTask, removeTasks } = useStores().tasks.getState();
  const { showToast } = useOverlays();

  function showUndoToast(message, onAction) {
    showToast({ message, actionLabel: t('common.undo'), onAction });
  }

  function toggleCompletion({ task, year, status }) {
    const { id, completedAt, completedYear } = task;
    if (status === 'completed') {
      updateTask(id, { completedAt: null, completedYear: null });
      haptics.playSelection();
      return;
    }
    updateTask(id, { completedAt: new Date().toISOString(), completedYear: year });
    haptics.playSuccess();
    showUndoToast(t('tasks.completed'), () => {
      updateTask(id, { completedAt, completedYear });
      haptics.playSelection();
    });
  }

  function deleteTask(task) {
    removeTasks([task.id]);
    showUndoToast(t('tasks.deleted'), () => addTasks([task]));
  }

  return { toggleCompletion, deleteTask };
}
