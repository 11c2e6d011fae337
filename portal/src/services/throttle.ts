/**
 * Returns a function that runs `task` at once if it is idle. Calls during a run, or within
 * `intervalMs` of its start, share one later run. Runs never overlap, and none is cancelled.
 */
export function throttleTask(task: () => Promise<unknown>, intervalMs: number): () => void {
  let isBusy = false;
  let isRequested = false;
  const runWhileRequested = async () => {
    isBusy = true;
    while (isRequested) {
      isRequested = false;
      await Promise.allSettled([task(), new Promise((resolve) => setTimeout(resolve, intervalMs))]);
    }
    isBusy = false;
  };
  return () => {
    isRequested = true;
    if (!isBusy) void runWhileRequested();
  };
}
