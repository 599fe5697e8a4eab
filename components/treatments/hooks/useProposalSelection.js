import { useState } from 'react';

import { findTaskConflicts } from '../../../domain/treatments/conflicts';
import { selectCompatibleIds } from '../../../domain/treatments/selection';
import { usePlanContext } from './usePlanContext';

/**
 * Tracks which `proposals` the user accepts. Each is checked against the schedule, less the
 * `replacedIds`, and against the other selected proposals.
 */
export function useProposalSelection(proposals, replacedIds = []) {
  const { tasks, profile, today } = usePlanContext();
  const keptTasks = tasks.filter(({ id }) => !replacedIds.includes(id));
  const [selectedIds, setSelectedIds] = useState(() =>
    selectCompatibleIds({ proposals, tasks: keptTasks, profile, today }),
  );
  const selectedTasks = proposals.filter(({ id }) => selectedIds.includes(id));
  const plannedTasks = [...keptTasks, ...selectedTasks];

  function toggleProposal(taskId) {
    setSelectedIds((ids) =>
      ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId],
    );
  }

  return {
    selectedTasks,
    items: proposals.map((task) => ({
      task,
      isSelected: selectedIds.includes(task.id),
      conflicts: findTaskConflicts({ task, tasks: plannedTasks, profile, today }),
    })),
    toggleProposal,
  };
}
