import { renderApp } from './renderApp';

export function renderSchedule({ month, tasks, profile, ...options } = {}) {
  return renderApp({
    route: ['Main', { screen: 'Schedule', params: { month } }],
    data: { profile, ...(tasks && { tasks: { tasks } }) },
    ...options,
  });
}
