import { hasConflict } from './conflicts';

/** Returns the ids of the `proposals` to select at first: each that adds no conflict, in order. */
export function selectCompatibleIds({ proposals, tasks, profile, today }) {
  const selectedTasks = [];
  for (const task of proposals) {
    const plannedTasks = [...tasks, ...selectedTasks];
    if (!hasConflict(task, { tasks: plannedTasks, profile, today })) {
      selectedTasks.push(task);
    }
  }
  return selectedTasks.map(({ id }) => id);
}
