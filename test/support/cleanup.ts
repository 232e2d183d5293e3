const cleanupTasks: (() => unknown)[] = [];

/** Registers `task` to run after the current test, under both Vitest and Jest. */
export function addCleanupTask(task: () => unknown) {
	cleanupTasks.push(task);
}

export async function runCleanupTasks() {
	for (const task of cleanupTasks.splice(0).reverse()) await task();
}
