import { phone } from '../phone/phone.js';
import { executors } from '../phone/tasks.js';

export const defineTask = (taskName, executor) => void executors.set(taskName, executor);

export const getRegisteredTasksAsync = async () =>
  Object.entries(phone.getState().tasks).map(([taskName, options]) => ({ taskName, options }));
