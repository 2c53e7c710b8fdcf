const cleanupTasks: (() => unknown)[] = [];

/** Registers `task` to run after the current test or benchmark. */
export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.push(task);
}

/** Runs every registered task, newest first, and then throws the first error. */
export async function runCleanupTasks(): Promise<void> {
  const errors: unknown[] = [];
  for (const task of cleanupTasks.splice(0).reverse()) {
    try {
      await task();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
