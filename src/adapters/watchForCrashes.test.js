import { watchForCrashes } from './watchForCrashes';

const ERROR = new Error('Oops');

function watchWith(report) {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler };
  globalThis.HermesInternal = { enablePromiseRejectionTracker };

  watchForCrashes(report);

  const [[throwUncaught]] = setGlobalHandler.mock.calls;
  const [[tracker]] = enablePromiseRejectionTracker.mock.calls;
  return { defaultHandler, throwUncaught, tracker };
}

test('an uncaught error is reported', async () => {
  const report = jest.fn();

  await watchWith(report).throwUncaught(ERROR, false);

  expect(report).toHaveBeenCalledWith(ERROR);
});

test('an unhandled rejection is reported', () => {
  const report = jest.fn();

  watchWith(report).tracker.onUnhandled(1, ERROR);

  expect(report).toHaveBeenCalledWith(ERROR);
});

describe('a fatal error whose report hangs', () => {
  let defaultHandler;

  beforeEach(() => {
    jest.useFakeTimers();
    const watch = watchWith(() => new Promise(() => {}));
    defaultHandler = watch.defaultHandler;
    watch.throwUncaught(ERROR, true);
  });

  test('does not end the app at once', async () => {
    await jest.advanceTimersByTimeAsync(1000);

    expect(defaultHandler).not.toHaveBeenCalled();
  });

  test('ends the app within two seconds', async () => {
    await jest.advanceTimersByTimeAsync(2000);

    expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
  });
});
