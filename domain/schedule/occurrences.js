import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { addDaysToDayKey, parseDayKey, toDayKey } from '../dates';
import { isRoutineTask } from './rules';
import { TASK_CATEGORIES } from './task';

// Past this delay the season of a missed yearly task is over, so it is no longer suggested.
const OVERDUE_GRACE_DAYS = 14;
const PENDING_STATUSES = ['overdue', 'due', 'upcoming'];

/**
 * A task in one year. `missed` is an ended window that does not count as overdue.
 *
 * @typedef {object} Occurrence
 * @property {object} task
 * @property {number} year
 * @property {string} startDay
 * @property {string} endDay
 * @property {'completed' | 'upcoming' | 'due' | 'overdue' | 'missed'} status
 */

/** First and last day key of `task` in `year`. A task that occurs once ignores `year`. */
export function getDueWindow(task, year) {
  if (task.dueDate) return { startDay: task.dueDate, endDay: task.dueDate };
  const dueYear = task.year ?? year;
  const dayCount = getDaysInMonth(new Date(dueYear, task.month - 1));
  const getDayKey = (day) => toDayKey(new Date(dueYear, task.month - 1, Math.min(day, dayCount)));
  return { startDay: getDayKey(task.window.firstDay), endDay: getDayKey(task.window.lastDay) };
}

export function isCompleted(task, year) {
  return task.completedAt !== null && (task.year !== null || task.completedYear >= year);
}

function getStatus(task, year, { startDay, endDay }, today) {
  if (isCompleted(task, year)) return 'completed';
  if (today < startDay) return 'upcoming';
  if (today <= endDay) return 'due';
  if (task.year !== null) return 'overdue';
  const isBeforeCreation = endDay < toDayKey(new Date(task.createdAt));
  const isSeasonOver = today > addDaysToDayKey(endDay, OVERDUE_GRACE_DAYS);
  return isBeforeCreation || isSeasonOver || isRoutineTask(task) ? 'missed' : 'overdue';
}

/** @returns {Occurrence} */
export function getOccurrence(task, year, today) {
  const dueWindow = getDueWindow(task, year);
  const status = getStatus(task, year, dueWindow, today);
  return { task, year: task.year ?? year, ...dueWindow, status };
}

export function isPending({ status }) {
  return PENDING_STATUSES.includes(status);
}

/** Occurrences of `task` that are still to do, from last year to next year, earliest first. */
export function listPendingOccurrences(task, today) {
  const year = parseDayKey(today).getFullYear();
  const years = task.year === null ? [year - 1, year, year + 1] : [task.year];
  return years
    .map((occurrenceYear) => getOccurrence(task, occurrenceYear, today))
    .filter(isPending);
}

function getSortKey({ status, startDay, endDay }) {
  return `${PENDING_STATUSES.indexOf(status)} ${status === 'upcoming' ? startDay : ''} ${endDay}`;
}

function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

/**
 * The occurrences to do: overdue, then open by deadline, then later ones. A rule that
 * repeats, such as mowing, is listed once.
 *
 * @param {string} today Day key.
 * @returns {Occurrence[]}
 */
export function listUpcomingTasks(tasks, today) {
  const getSeriesId = ({ task }) => task.ruleId ?? task.id;
  const occurrences = tasks
    .flatMap((task) => listPendingOccurrences(task, today))
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)));
  const seriesIds = occurrences.map(getSeriesId);
  return occurrences.filter(
    (occurrence, index) => seriesIds.indexOf(getSeriesId(occurrence)) === index,
  );
}

/**
 * This year's occurrences in `month`, by start day. Tasks that occur once in another year are
 * included unless they are past and completed, since no other tab could show them.
 */
export function listMonthOccurrences(tasks, month, today) {
  const year = parseDayKey(today).getFullYear();
  return tasks
    .filter((task) => task.month === month)
    .map((task) => getOccurrence(task, year, today))
    .filter((occurrence) => occurrence.year >= year || occurrence.status !== 'completed')
    .sort((first, second) => compareStrings(first.startDay, second.startDay));
}

export function groupByCategory(occurrences) {
  return TASK_CATEGORIES.map((category) => ({
    category,
    occurrences: occurrences.filter(({ task }) => task.category === category),
  })).filter((group) => group.occurrences.length > 0);
}
