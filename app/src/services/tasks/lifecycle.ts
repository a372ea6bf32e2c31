/** Collects the timers and subscriptions that must end together. */
export function createLifecycle() {
  const cleanups: (() => void)[] = [];
  let isStopped = false;

  return {
    isStopped: () => isStopped,
    addCleanup(cleanup: () => void) {
      cleanups.push(cleanup);
    },
    stop() {
      isStopped = true;
      cleanups.splice(0).forEach(cleanup => cleanup());
    },
  };
}

export type Lifecycle = ReturnType<typeof createLifecycle>;
