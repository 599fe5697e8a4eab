import { addDaysToDayKey } from '../dates';
import { getCompletionDay } from '../schedule/task';
import { getScanTaskId } from './scanTasks';
import { findDueDate } from './timing';

/**
 * One dated action that follows from a scan.
 *
 * @typedef {object} Step
 * @property {string} key Unique within the scan, and stable when its values are corrected.
 * @property {string} kind Selects the task's text.
 * @property {'any' | 'mild' | 'growth' | 'renovation' | 'feed'} season
 * @property {object} fields Task fields; `planStep` adds `dueDate`.
 */

const LEAD_DAYS = 2;

/** Dates `step`. A completed step keeps its day, so that the later steps stay spaced from it. */
export function planStep(step, context, earliestDay = addDaysToDayKey(context.today, LEAD_DAYS)) {
  const completedTask = context.completedTasks.find(
    (task) => task.id === getScanTaskId(task.scanId, step.key),
  );
  const dueDate = completedTask
    ? getCompletionDay(completedTask)
    : findDueDate(step, earliestDay > context.today ? earliestDay : context.today, context);
  return { ...step, fields: { ...step.fields, dueDate } };
}
