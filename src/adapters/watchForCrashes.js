// React Native's own handler ends the process on a fatal error, so the report gets a head start.
const FATAL_GRACE_MS = 1500;

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Passes uncaught errors and unhandled rejections to `report`. Gives a function that stops.
export function watchForCrashes(report) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const reported = report(error);
    if (isFatal) await Promise.race([reported, wait(FATAL_GRACE_MS)]);
    defaultHandler(error, isFatal);
  });

  // A later call replaces this tracker, so it needs no undoing.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => report(reason),
  });

  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
