import { phone } from '../phone/phone.js';
import { executors } from '../phone/tasks.js';

export const BackgroundTaskResult = { Success: 1 };

export async function registerTaskAsync(taskName, options) {
  if (!executors.has(taskName)) throw new Error(`Task '${taskName}' is not defined.`);
  phone.setState(({ tasks }) => ({ tasks: { [taskName]: options, ...tasks } }));
}

export const unregisterTaskAsync = async taskName =>
  phone.setState(({ tasks: { [taskName]: removed, ...tasks } }) => ({ tasks }));
