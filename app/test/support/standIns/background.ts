const defined = new Map();
const registered = new Set();

/** Runs the registered tasks as the system would, and gives their results. */
export const wakeInBackground = () =>
  Promise.all([...registered].map(name => defined.get(name)()));

export const BackgroundTaskResult = {Success: 1, Failed: 2};
export const defineTask = (name, task) => void defined.set(name, task);
export const registerTaskAsync = async name => void registered.add(name);
