import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminders } from '../../../domain/schedule/reminders';
import { syncReminders } from '../../../services/notifications/syncReminders';
import { useServices, useStores } from '../../../stores/AppContext';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useOnForeground } from '../../common/hooks/useOnForeground';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';
import { useActiveTasks } from './useActiveTasks';
import { useReminderToggle } from './useReminderToggle';
import { useTaskText } from './useTaskText';

/** Keeps the system's scheduled reminders in step with the tasks, their text and the toggle. */
export function useReminderSync() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { setNotificationPermission } = useStores().tasks.getState();
  const { showToast } = useOverlays();
  const { formatDayRange } = useFormatters();
  const tasks = useActiveTasks();
  const { isEnabled } = useReminderToggle();
  const getTaskText = useTaskText();
  const profile = useProfile();
  const todayKey = useTodayKey();
  const lastSync = useRef(Promise.resolve());

  // The permission and the time zone can change while the app is in the background.
  const [foregroundCount, setForegroundCount] = useState(0);
  useOnForeground(() => setForegroundCount((count) => count + 1));

  function createReminder({ occurrence: { task, startDay, endDay }, remindAt }) {
    const { title, amount } = getTaskText(task);
    return {
      id: task.id,
      title,
      body: [formatDayRange(startDay, endDay), amount].filter(Boolean).join(' · '),
      month: task.month,
      remindAt: remindAt.toISOString(),
    };
  }

  async function runSync() {
    await notifier.setChannelName(t('schedule.reminders.name'));
    const hasPermission = await notifier.hasPermission();
    setNotificationPermission(hasPermission);
    const reminders = isEnabled && hasPermission ? listReminders(tasks, new Date()) : [];
    await syncReminders(notifier, reminders.map(createReminder));
  }

  // Syncs run in order, so that an earlier one cannot undo a later one.
  const enqueueSync = useEffectEvent(() => {
    lastSync.current = lastSync.current
      .then(runSync)
      .catch(() => showToast({ message: t('schedule.reminders.failed'), tone: 'danger' }));
  });

  useEffect(() => {
    enqueueSync();
  }, [tasks, isEnabled, t, profile, todayKey, foregroundCount]);
}
