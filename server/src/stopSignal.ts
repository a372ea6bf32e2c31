/**
 * Resolves on the first SIGTERM or SIGINT. The listeners stay, because npm
 * forwards a signal that the process group has already received.
 */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
