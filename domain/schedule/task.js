import * as z from 'zod';

import { toDayKey } from '../dates';

export const TASK_CATEGORIES = [
  'mowing',
  'watering',
  'fertilizing',
  'weedControl',
  'aeration',
  'seeding',
  'seasonalPrep',
  'other',
];

export const FULL_MONTH_WINDOW = { firstDay: 1, lastDay: 31 };

const dayOfMonthSchema = z.int().min(1).max(31);

// `gramsPerM2` is null for an amendment that the soil report prescribes in its own words.
const amendmentSchema = z.object({ productId: z.string(), gramsPerM2: z.number().nullable() });

// `name` is the scan's own word for the weed, problem or product; a catalog `weedId` replaces it.
const scanStepSchema = z.object({
  kind: z.string(),
  name: z.string(),
  weedId: z.string().nullable(),
  application: z.object({ number: z.int(), count: z.int() }).nullable(),
});

export const taskSchema = z.object({
  id: z.string(),
  source: z.enum(['standard', 'custom', 'personalized', 'scan']),
  // A `ruleId` or `scanStep` stands in for text, so that the task follows the language and units.
  ruleId: z.string().nullable(),
  scanStep: scanStepSchema.nullable().default(null),
  title: z.string(),
  notes: z.string(),
  reason: z.string(),
  category: z.enum(TASK_CATEGORIES),
  month: z.int().min(1).max(12),
  // Null for a task that recurs yearly.
  year: z.int().nullable(),
  dueDate: z.iso.date().nullable(),
  // Days of `month`, used when `dueDate` is null.
  window: z.object({ firstDay: dayOfMonthSchema, lastDay: dayOfMonthSchema }),
  treatment: z.enum(['nitrogen', 'preEmergent', 'postEmergent', 'seeding']).nullable(),
  nitrogenGramsPerM2: z.number().nullable(),
  seedGramsPerM2: z.number().nullable(),
  amendment: amendmentSchema.nullable().default(null),
  mowing: z.object({ minMm: z.number(), maxMm: z.number(), isWeekly: z.boolean() }).nullable(),
  advisesHerbicide: z.boolean(),
  scanId: z.string().nullable(),
  reminder: z.boolean(),
  createdAt: z.iso.datetime().nullable(),
  completedAt: z.iso.datetime().nullable(),
  // Year of the completed occurrence. January's task can be completed in the December before.
  completedYear: z.int().nullable(),
});

export function hasFullMonthWindow({ window: { firstDay, lastDay } }) {
  return firstDay === FULL_MONTH_WINDOW.firstDay && lastDay === FULL_MONTH_WINDOW.lastDay;
}

export function getCompletionDay({ completedAt }) {
  return toDayKey(new Date(completedAt));
}

export function isHerbicideTreatment(treatment) {
  return treatment === 'preEmergent' || treatment === 'postEmergent';
}

/** Year of the first `month` that is not earlier than the month of `date`. */
export function getNextYearOfMonth(month, date) {
  return date.getFullYear() + (month > date.getMonth() ? 0 : 1);
}

function getMonthAndYear({ source, month, year, dueDate, createdAt }) {
  if (dueDate) {
    const [dueYear, dueMonth] = dueDate.split('-').map(Number);
    return { month: dueMonth, year: dueYear };
  }
  if (source === 'standard' || source === 'custom') {
    return { month, year: null };
  }
  return { month, year: year ?? getNextYearOfMonth(month, new Date(createdAt)) };
}

/**
 * Completes `fields` with defaults. Required: `id`, `source`, `category`, `month` or `dueDate`
 * and, unless the task is standard, `title` and `createdAt`.
 */
export function createTask(fields) {
  return {
    ruleId: null,
    scanStep: null,
    title: '',
    notes: '',
    reason: '',
    dueDate: null,
    window: FULL_MONTH_WINDOW,
    treatment: null,
    nitrogenGramsPerM2: null,
    seedGramsPerM2: null,
    amendment: null,
    mowing: null,
    advisesHerbicide: isHerbicideTreatment(fields.treatment),
    scanId: null,
    reminder: false,
    createdAt: null,
    completedAt: null,
    completedYear: null,
    ...fields,
    ...getMonthAndYear(fields),
  };
}
