import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDayKey } from '../../../domain/dates';
import { getMonthOfDay } from '../../../domain/schedule/months';
import {
  applyTaskForm,
  createCustomTask,
  getDefaultTreatment,
  taskFormSchema,
} from '../../../domain/schedule/taskForm';
import { useStores } from '../../../stores/AppContext';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useReminderToggle } from './useReminderToggle';
import { useTaskText } from './useTaskText';

const NEW_TASK_VALUES = {
  title: '',
  notes: '',
  category: 'other',
  treatment: null,
  dueDate: null,
  reminder: false,
};

/** The form that edits `task` or, without one, adds a task in `month`. */
export function useTaskForm({ task, month, onSaved }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { addTasks, updateTask } = useStores().tasks.getState();
  const { showToast } = useOverlays();
  const reminderToggle = useReminderToggle();
  const getTaskText = useTaskText();
  const todayKey = useTodayKey();
  const text = task && getTaskText(task);

  // A fixed id makes a double tap on Save add one task.
  const [newTaskId] = useState(randomUUID);
  const [initialValues] = useState(
    task ? { ...task, title: text.title, notes: text.notes } : { ...NEW_TASK_VALUES, month },
  );
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const hasChanges = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const buildTask = (formValues, now) =>
    task
      ? applyTaskForm({ ...task, reason: text.reason }, formValues, now)
      : createCustomTask(formValues, newTaskId, now);
  const result = taskFormSchema.safeParse(values);

  function getError(field) {
    const issue = result.error?.issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') {
      return t('tasks.form.tooLong', { max: formatNumber(issue.maximum) });
    }
    return issue && isSubmitted ? t('tasks.form.titleMissing') : null;
  }

  const changeValues = (changes) => setValues({ ...values, ...changes });

  // Android's date dialog reopens on its initial day whenever this callback changes.
  const changeDueDate = useCallback(
    (dueDate) =>
      setValues((previous) => ({
        ...previous,
        dueDate,
        month: dueDate ? getMonthOfDay(dueDate) : previous.month,
      })),
    [],
  );

  function changeCategory(category) {
    if (category !== values.category) {
      changeValues({ category, treatment: getDefaultTreatment(category) });
    }
  }

  function saveTask() {
    setIsSubmitted(true);
    if (!result.success) return;
    const savedTask = buildTask(result.data, new Date());
    if (!task) {
      addTasks([savedTask]);
      if (savedTask.reminder) reminderToggle.setEnabled(true);
    } else if (hasChanges) {
      // Saving an unchanged standard task must not make it custom.
      updateTask(task.id, savedTask);
    }
    showToast({ message: t('tasks.saved') });
    onSaved(savedTask);
  }

  return {
    values,
    errors: { title: getError('title'), notes: getError('notes') },
    draftTask: buildTask(values, parseDayKey(todayKey)),
    hasChanges,
    isNew: !task,
    onChange: changeValues,
    onChangeCategory: changeCategory,
    onChangeDueDate: changeDueDate,
    onSave: saveTask,
  };
}
