/** Whether the profile rules out a task that the app suggested. A custom task is the owner's own. */
export function isExcludedHerbicideTask(task, { avoidHerbicides }) {
  return avoidHerbicides && task.advisesHerbicide && task.source !== 'custom';
}

/** Returns the tasks that apply to `profile`. Completed herbicide work stays, but does not recur. */
export function listActiveTasks(tasks, profile) {
  return tasks.flatMap((task) => {
    if (!isExcludedHerbicideTask(task, profile)) return task;
    return task.completedAt === null ? [] : { ...task, year: task.year ?? task.completedYear };
  });
}
