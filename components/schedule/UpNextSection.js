import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOccurrence } from '../../domain/schedule/occurrences';
import { useTodayKey } from '../common/hooks/useEnvironment';
import { CardList, ListRow, SectionHeader } from '../ui';
import { useActiveTasks } from './hooks/useActiveTasks';
import { useAgenda } from './hooks/useAgenda';
import { TaskList } from './TaskList';
import { TaskSheet } from './TaskSheet';

const TASK_COUNT = 3;
// A completed row stays this long, so that a double tap cannot complete the next one.
const REORDER_DELAY_MS = 900;

export function UpNextSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useActiveTasks();
  const todayKey = useTodayKey();
  const upcomingOccurrences = useAgenda().slice(0, TASK_COUNT);
  const [pinnedOccurrences, setPinnedOccurrences] = useState(null);
  const [openTaskId, setOpenTaskId] = useState(null);

  useEffect(() => {
    if (!pinnedOccurrences) return undefined;
    const timeoutId = setTimeout(() => setPinnedOccurrences(null), REORDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pinnedOccurrences]);

  const occurrences = (pinnedOccurrences ?? upcomingOccurrences).flatMap(({ task, year }) =>
    tasks.filter(({ id }) => id === task.id).map((match) => getOccurrence(match, year, todayKey)),
  );
  const openOccurrence = occurrences.find(({ task }) => task.id === openTaskId);
  const openSchedule = () =>
    navigation.navigate('Main', { screen: 'Schedule', params: { month: null } }, { pop: true });

  return (
    <>
      <SectionHeader
        title={t('schedule.upNext')}
        actionLabel={t('schedule.seeAll')}
        onAction={openSchedule}
      />
      {occurrences.length > 0 ? (
        <TaskList
          occurrences={occurrences}
          onOpen={setOpenTaskId}
          onToggle={() => setPinnedOccurrences(occurrences)}
        />
      ) : (
        <CardList>
          <ListRow
            icon="calendar-check"
            title={t('schedule.nothingDue')}
            subtitle={t('schedule.emptyMonth')}
            onPress={openSchedule}
          />
        </CardList>
      )}
      {openOccurrence && (
        <TaskSheet occurrence={openOccurrence} onClose={() => setOpenTaskId(null)} />
      )}
    </>
  );
}
