import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../stores/AppContext';
import { useReminderToggle } from '../schedule/hooks/useReminderToggle';
import { useOverlays } from '../common/hooks/useOverlays';
import { Banner, Button } from '../ui';
import { useScanProposals } from './hooks/useScanProposals';
import { ProposalSheet } from './ProposalSheet';

/** Offers the tasks that follow from `scan`, in place of its unfinished tasks from earlier. */
export function AddToScheduleButton({ scan }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { tasks, addTasks, removeTasks } = useAppStore('tasks');
  const { needsPermission, requestPermission } = useReminderToggle();
  const [isOpen, setIsOpen] = useState(false);

  const scanTasks = tasks.filter((task) => task.scanId === scan.id);
  const completedIds = scanTasks.filter((task) => task.completedAt).map(({ id }) => id);
  const replacedIds = scanTasks.filter((task) => !task.completedAt).map(({ id }) => id);
  const proposals = useScanProposals(scan).filter(({ id }) => !completedIds.includes(id));
  const hasTasks = replacedIds.length > 0;
  const label = t(hasTasks ? 'treatments.update' : 'treatments.add');

  function acceptTasks(selectedTasks) {
    removeTasks(replacedIds);
    addTasks(selectedTasks);
    setIsOpen(false);
    showToast({ message: t('treatments.added', { count: selectedTasks.length }) });
    if (needsPermission) requestPermission();
  }

  if (proposals.length === 0) {
    return (
      hasTasks && (
        <Banner
          tone="warning"
          message={t('treatments.obsolete')}
          actionLabel={t('common.delete')}
          onAction={() => removeTasks(replacedIds)}
        />
      )
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={hasTasks ? 'calendar-check' : 'calendar-plus'}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProposalSheet
          title={label}
          proposals={proposals}
          replacedIds={replacedIds}
          onAccept={acceptTasks}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
