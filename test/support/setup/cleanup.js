const cleanups = [];

/** Runs `cleanup` after the current test. The last one added runs first. */
export function addCleanup(cleanup) {
  cleanups.unshift(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
}
