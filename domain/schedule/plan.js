import { profileSchema } from '../profile';
import { generateStandardTasks } from './standardTasks';

/** The profile fields that the standard plan depends on. */
export const planProfileSchema = profileSchema.pick({
  grassType: true,
  climateZone: true,
  hemisphere: true,
  soilType: true,
  avoidHerbicides: true,
});

/** Whether `profile` gives another plan than `planProfile`, which the current plan was made for. */
export function isPlanOutdated(planProfile, profile) {
  const serializePlan = (lawn) => JSON.stringify([lawn.grassType, generateStandardTasks(lawn)]);
  return serializePlan(planProfile) !== serializePlan(profile);
}

function carryOverState(task, previousTask, now) {
  if (!previousTask) return { ...task, createdAt: now.toISOString() };
  const { reminder, completedAt, completedYear } = previousTask;
  const createdAt = previousTask.month === task.month ? previousTask.createdAt : now.toISOString();
  return { ...task, reminder, completedAt, completedYear, createdAt };
}

/**
 * Replaces the standard tasks with those for `profile`. Other tasks stay, and an edited task is not
 * added again. Work completed this year that the new plan lacks stays as a task of that year only.
 */
export function regenerateTasks(tasks, profile, now) {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const ownTasks = tasks.filter((task) => task.source !== 'standard');
  const standardTasks = generateStandardTasks(profile)
    .filter(({ id }) => !ownTasks.some((task) => task.id === id))
    .map((task) => carryOverState(task, tasksById.get(task.id), now));
  const retiredTasks = tasks
    .filter((task) => task.source === 'standard' && task.completedYear >= now.getFullYear())
    .filter(({ id }) => !standardTasks.some((task) => task.id === id))
    .map((task) => ({ ...task, year: task.completedYear }));
  return [...standardTasks, ...retiredTasks, ...ownTasks];
}
