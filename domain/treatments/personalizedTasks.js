import { toDayKey } from '../dates';
import { filterSavedScans } from '../scan/scan';
import { isExcludedHerbicideTask } from '../schedule/herbicideTasks';
import { createTask, getNextYearOfMonth, isHerbicideTreatment } from '../schedule/task';

export const MAX_PLAN_NOTES_LENGTH = 2000;
export const MAX_PLAN_PHOTO_COUNT = 3;
const MAX_PLAN_SCAN_COUNT = 5;

/** Returns the results of the newest saved scans, each with the day of its scan. */
export function listPlanScans(scans) {
  return filterSavedScans(scans)
    .sort((first, second) => new Date(second.createdAt) - new Date(first.createdAt))
    .slice(0, MAX_PLAN_SCAN_COUNT)
    .map((scan) => ({ ...scan.result, scannedOn: toDayKey(new Date(scan.createdAt)) }));
}

function normalizeTitle(title) {
  return title.trim().replace(/\s+/g, ' ').toLowerCase();
}

function isDuplicate(proposal, task) {
  const isSameMonth =
    task.month === proposal.month && (task.year ?? proposal.year) === proposal.year;
  return (
    task.id === proposal.id ||
    (isSameMonth && normalizeTitle(task.title) === normalizeTitle(proposal.title))
  );
}

function createPersonalizedTask(planTask, detectHerbicide, now) {
  const { title, notes, reason, month, treatment } = planTask;
  return createTask({
    ...planTask,
    // The id outlasts an edit of the title, so the same proposal is recognised afterwards too.
    id: `personalized:${getNextYearOfMonth(month, now)}-${month}:${normalizeTitle(title)}`,
    source: 'personalized',
    advisesHerbicide:
      isHerbicideTreatment(treatment) || detectHerbicide(`${title} ${notes} ${reason}`),
    createdAt: now.toISOString(),
  });
}

/**
 * Turns the tasks of a /plan response into proposals, earliest first, without those that `tasks`
 * already holds and without herbicide advice for a profile that avoids them.
 */
export function createPersonalizedTasks({ planTasks, tasks, profile, detectHerbicide, now }) {
  return planTasks
    .map((planTask) => createPersonalizedTask(planTask, detectHerbicide, now))
    .filter((proposal) => !isExcludedHerbicideTask(proposal, profile))
    .filter(
      (proposal, index, proposals) =>
        ![...tasks, ...proposals.slice(0, index)].some((task) => isDuplicate(proposal, task)),
    )
    .sort((first, second) => first.year - second.year || first.month - second.month);
}
