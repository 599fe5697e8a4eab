import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useStores } from '../../stores/AppContext';
import { useReminderSync } from './hooks/useReminderSync';

/** Makes the first plan, keeps reminders scheduled and opens the schedule when one is tapped. */
export function ScheduleEffects() {
  const stores = useStores();
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const { tasks, planProfile, regeneratePlan } = stores.tasks.getState();
    if (planProfile === null && tasks.length === 0) {
      regeneratePlan(stores.profile.getState().profile, new Date());
    }
  }, [stores]);

  useReminderSync();

  useEffect(
    () =>
      notifier.subscribeToPresses(({ month }) =>
        navigation.navigate('Main', { screen: 'Schedule', params: { month } }, { pop: true }),
      ),
    [notifier, navigation],
  );

  return null;
}
