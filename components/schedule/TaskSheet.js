import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getTaskTarget } from '../../domain/fertilizer/application';
import { useAppStore } from '../../stores/AppContext';
import { useHerbicideDetector } from '../common/hooks/useHerbicideDetector';
import { Sheet } from '../ui';
import { useReminderToggle } from './hooks/useReminderToggle';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskText } from './hooks/useTaskText';
import { TaskFormSheet } from './TaskFormSheet';
import { TaskDetails } from './ui/TaskDetails';

/** An occurrence's details, from which its task is completed, edited or deleted. */
export function TaskSheet({ occurrence, onSaved, onClose }) {
  const { task } = occurrence;
  const navigation = useNavigation();
  const updateTask = useAppStore('tasks', (state) => state.updateTask);
  const { toggleCompletion, deleteTask } = useTaskActions();
  const reminderToggle = useReminderToggle();
  const detectHerbicide = useHerbicideDetector();
  const text = useTaskText()(task);
  const [isEditing, setIsEditing] = useState(false);

  const closeAfter = (action) => () => {
    action();
    onClose();
  };

  function changeReminder(reminder) {
    updateTask(task.id, { reminder });
    if (reminder) reminderToggle.setEnabled(true);
  }

  const target = getTaskTarget(task);
  const hasCalculator = target !== null || task.treatment === 'nitrogen';
  const openCalculator = () => navigation.navigate('Calculator', { target });

  if (isEditing) return <TaskFormSheet task={task} onSaved={onSaved} onClose={onClose} />;

  return (
    <Sheet title={text.title} onClose={onClose}>
      <TaskDetails
        occurrence={occurrence}
        text={text}
        hasHerbicideWarning={
          task.advisesHerbicide || detectHerbicide(`${task.title} ${task.notes}`)
        }
        hasReminder={task.reminder && reminderToggle.isEnabled}
        onChangeReminder={changeReminder}
        onOpenCalculator={hasCalculator ? closeAfter(openCalculator) : undefined}
        onToggle={closeAfter(() => toggleCompletion(occurrence))}
        onEdit={() => setIsEditing(true)}
        onDelete={closeAfter(() => deleteTask(task))}
      />
    </Sheet>
  );
}
