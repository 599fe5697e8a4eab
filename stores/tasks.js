import * as z from 'zod';

import { planProfileSchema, regenerateTasks } from '../domain/schedule/plan';
import { taskSchema } from '../domain/schedule/task';
import { createPersistedStore } from './persistence/persistedStore';

const schema = z.object({
  tasks: z.array(taskSchema),
  planProfile: planProfileSchema.nullable().default(null),
  // The last known value, stored so that the schedule does not ask again while it is being read.
  hasNotificationPermission: z.boolean().default(false),
});

export function createTasksStore(storage) {
  return createPersistedStore({ storage, name: 'tasks', schema }, (set, get) => ({
    tasks: [],
    planProfile: null,
    hasNotificationPermission: false,

    /** Skips a task whose id is already present. */
    addTasks: (newTasks) =>
      set(({ tasks }) => ({
        tasks: [...tasks, ...newTasks.filter(({ id }) => !tasks.some((task) => task.id === id))],
      })),

    updateTask: (taskId, changes) =>
      set(({ tasks }) => ({
        tasks: tasks.map((task) => (task.id === taskId ? { ...task, ...changes } : task)),
      })),

    removeTasks: (taskIds) =>
      set(({ tasks }) => ({ tasks: tasks.filter((task) => !taskIds.includes(task.id)) })),

    regeneratePlan: (profile, now) =>
      set(({ tasks }) => ({
        tasks: regenerateTasks(tasks, profile, now),
        planProfile: planProfileSchema.parse(profile),
      })),

    setNotificationPermission(hasNotificationPermission) {
      if (hasNotificationPermission !== get().hasNotificationPermission) {
        set({ hasNotificationPermission });
      }
    },
  }));
}
