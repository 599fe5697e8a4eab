import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addDaysToDayKey, parseDayKey } from '../dates';
import { getNitrogenLimits } from '../fertilizer/limits';
import { isDormant } from '../schedule/growth';
import { getDueWindow, listPendingOccurrences } from '../schedule/occurrences';
import { getCompletionDay } from '../schedule/task';

// Feeds this close count as one month's nitrogen, also across the end of a month.
const FEED_INTERVAL_DAYS = 21;
const SEEDING_INTERVAL_DAYS = {
  preEmergent: { beforeSeeding: 84, afterSeeding: 42 },
  postEmergent: { beforeSeeding: 21, afterSeeding: 28 },
};
const ROUNDING_TOLERANCE_GRAMS_PER_M2 = 0.05;

function createApplication(task, { startDay, endDay = startDay }) {
  return { task, start: parseDayKey(startDay), end: parseDayKey(endDay) };
}

function getApplicationWindow(task, year) {
  const isCompletedInYear = task.completedAt && (task.year ?? task.completedYear) === year;
  return isCompletedInYear ? { startDay: getCompletionDay(task) } : getDueWindow(task, year);
}

function listOtherApplications(task, tasks, year) {
  return tasks
    .filter((other) => other.treatment !== null && other.id !== task.id)
    .flatMap((other) => {
      const years = other.year === null ? [year - 1, year, year + 1] : [other.year];
      return years.map((applicationYear) =>
        createApplication(other, getApplicationWindow(other, applicationYear)),
      );
    });
}

function isInSameFeedMonth(first, second) {
  const startOffset = differenceInCalendarDays(first.start, second.start);
  const endOffset = differenceInCalendarDays(first.end, second.end);
  const isSameMonth =
    first.start.getFullYear() === second.start.getFullYear() &&
    first.start.getMonth() === second.start.getMonth();
  return isSameMonth || Math.abs(startOffset + endOffset) / 2 < FEED_INTERVAL_DAYS;
}

// A southern growing season runs from July to June.
function getSeasonYear({ start }, hemisphere) {
  return start.getFullYear() + (hemisphere === 'south' && start.getMonth() >= 6 ? 1 : 0);
}

function findNitrogenConflicts(feed, others, profile) {
  const { singleGramsPerM2, annualGramsPerM2 } = getNitrogenLimits(profile);
  const otherFeeds = others.filter(({ task }) => task.treatment === 'nitrogen');
  const seasonYear = getSeasonYear(feed, profile.hemisphere);
  const month = feed.start.getMonth() + 1;

  function checkTotal(type, limitGramsPerM2, isCounted) {
    // A feed without an amount counts as a full dose.
    const totalGramsPerM2 = [feed, ...otherFeeds.filter(isCounted)].reduce(
      (sum, { task }) => sum + (task.nitrogenGramsPerM2 ?? singleGramsPerM2),
      0,
    );
    const isExceeded = totalGramsPerM2 > limitGramsPerM2 + ROUNDING_TOLERANCE_GRAMS_PER_M2;
    return isExceeded ? [{ type, totalGramsPerM2, limitGramsPerM2 }] : [];
  }

  return [
    ...(isDormant(profile, month) ? [{ type: 'dormantNitrogen', month }] : []),
    ...checkTotal('monthlyNitrogen', singleGramsPerM2, (other) => isInSameFeedMonth(feed, other)),
    ...checkTotal(
      'annualNitrogen',
      annualGramsPerM2,
      (other) => getSeasonYear(other, profile.hemisphere) === seasonYear,
    ),
  ];
}

function isHerbicideNearSeeding(herbicide, seeding) {
  const intervalDays = SEEDING_INTERVAL_DAYS[herbicide.task.treatment];
  return (
    intervalDays !== undefined &&
    seeding.task.treatment === 'seeding' &&
    differenceInCalendarDays(seeding.start, herbicide.end) < intervalDays.beforeSeeding &&
    differenceInCalendarDays(herbicide.start, seeding.end) < intervalDays.afterSeeding
  );
}

function findSeedingConflicts(application, others) {
  const other = others.find(
    (candidate) =>
      isHerbicideNearSeeding(application, candidate) ||
      isHerbicideNearSeeding(candidate, application),
  );
  return other ? [{ type: 'seedingNearHerbicide', otherTask: other.task }] : [];
}

// Two soil tests that advise one product describe one shortage, whatever their dates.
function findAmendmentConflicts({ amendment, scanId }, tasks) {
  if (amendment === null || amendment.productId === 'other') return [];
  const otherTask = tasks.find(
    (other) =>
      other.amendment?.productId === amendment.productId &&
      other.scanId !== scanId &&
      other.completedAt === null,
  );
  return otherTask ? [{ type: 'duplicateAmendment', otherTask }] : [];
}

function findTreatmentConflicts(occurrence, { tasks, profile, today }) {
  const { task, status, year } = occurrence;
  if (task.treatment === null) return [];
  // Overdue work can no longer happen in its window.
  const application = createApplication(
    task,
    status === 'overdue' ? { startDay: today } : occurrence,
  );
  const others = listOtherApplications(task, tasks, year);
  return task.treatment === 'nitrogen'
    ? findNitrogenConflicts(application, others, profile)
    : findSeedingConflicts(application, others);
}

/**
 * Checks the next occurrence of `task`, saved or draft, against the other `tasks` of any source.
 *
 * Returns a list of `{ type: 'dormantNitrogen', month }`,
 * `{ type: 'monthlyNitrogen' | 'annualNitrogen', totalGramsPerM2, limitGramsPerM2 }` and
 * `{ type: 'seedingNearHerbicide' | 'duplicateAmendment', otherTask }`. `today` is a day key.
 */
export function findTaskConflicts({ task, tasks, profile, today }) {
  if (task.treatment === null && task.amendment === null) return [];
  const [occurrence] = listPendingOccurrences(task, today);
  if (!occurrence) return [];
  return [
    ...findTreatmentConflicts(occurrence, { tasks, profile, today }),
    ...findAmendmentConflicts(task, tasks),
  ];
}

export function hasConflict(task, { tasks, profile, today }) {
  return findTaskConflicts({ task, tasks, profile, today }).length > 0;
}

/** Whether a completed pre-emergent still stops seed on `dayKey`. */
export function isPreEmergentActive(tasks, dayKey) {
  const cutoffDay = addDaysToDayKey(dayKey, -SEEDING_INTERVAL_DAYS.preEmergent.beforeSeeding);
  return tasks.some(
    (task) =>
      task.treatment === 'preEmergent' &&
      task.completedAt !== null &&
      getCompletionDay(task) > cutoffDay,
  );
}
