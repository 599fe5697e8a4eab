import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../shared/hooks/useOverlays';
import { Sheet } from '../ui';
import { TaskForm } from './ui/TaskForm';

/** Edits `task` or, without one, adds a task in `month`. */
export function TaskFormSheet({ task, month, onSaved, onClose }) {
  const { t } = useTranslation();
  const { confirmDiscard } = useOverlays();
  const [isDirty, setIsDirty] = useState(false);

  function handleSaved(savedTask) {
    onClose();
    onSaved?.(savedTask);
  }

  return (
    <Sheet
      title={task ? t('tasks.edit') : t('tasks.add')}
      confirmClose={isDirty ? confirmDiscard : undefined}
      onClose={onClose}
    >
      {/* The values live inside the portal, whose delayed updates would move the text cursor. */}
      <TaskForm task={task} month={month} onDirtyChange={setIsDirty} onSaved={handleSaved} />
    </Sheet>
  );
}
