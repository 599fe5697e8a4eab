import * as z from 'zod';

import { parseDayKey, toDayKey } from '../dates';
import { isCompleted } from './occurrences';
import {
  createTask,
  FULL_MONTH_WINDOW,
  getNextYearOfMonth,
  isHerbicideTreatment,
  taskSchema,
} from './task';

const MAX_TITLE_LENGTH = 200;
const MAX_NOTES_LENGTH = 2000;

/** Treatments that a category can have; the first is its default. Other categories have none. */
export const CATEGORY_TREATMENTS = {
  fertilizing: ['nitrogen', null],
  weedControl: [null, 'preEmergent', 'postEmergent'],
  seeding: ['seeding'],
};

export const taskFormSchema = taskSchema
  .pick({ category: true, treatment: true, month: true, dueDate: true, reminder: true })
  .extend({
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    notes: z.string().trim().max(MAX_NOTES_LENGTH),
  });

export function getDefaultTreatment(category) {
  return CATEGORY_TREATMENTS[category]?.[0] ?? null;
}

/** Today if it is in `month`, otherwise the first day of the next such month. */
export function suggestDueDate(month, today) {
  const year = getNextYearOfMonth(month, parseDayKey(today));
  const firstDay = toDayKey(new Date(year, month - 1, 1));
  return firstDay > today ? firstDay : today;
}

export function createCustomTask(values, id, now) {
  return createTask({ ...values, id, source: 'custom', createdAt: now.toISOString() });
}

function getTreatmentChanges(task, { category, treatment }) {
  if (category === task.category && treatment === task.treatment) return {};
  return {
    nitrogenGramsPerM2: null,
    seedGramsPerM2: null,
    amendment: null,
    advisesHerbicide: isHerbicideTreatment(treatment),
  };
}

function getTimingChanges(task, { month, dueDate }, now) {
  if (month === task.month && dueDate === task.dueDate) return {};
  return { window: FULL_MONTH_WINDOW, year: null, createdAt: now.toISOString() };
}

/** A standard task becomes custom and keeps its id, so that regeneration does not add it again. */
export function applyTaskForm(task, values, now) {
  // A herbicide that the owner adds is their own choice, which `avoidHerbicides` must not hide.
  const addsHerbicide = !task.advisesHerbicide && isHerbicideTreatment(values.treatment);
  const editedTask = createTask({
    ...task,
    ...values,
    ...getTreatmentChanges(task, values),
    ...getTimingChanges(task, values, now),
    source: task.source === 'standard' || addsHerbicide ? 'custom' : task.source,
    ruleId: null,
    scanStep: null,
    mowing: null,
  });
  // An earlier year's completion would otherwise count for a task that now occurs once.
  return isCompleted(task, now.getFullYear())
    ? editedTask
    : { ...editedTask, completedAt: null, completedYear: null };
}
