// Gives a wrapper for async functions. Calls to the wrapped functions run one at a time, in order.
export function createQueue() {
  let last = Promise.resolve();

  return function queued(task) {
    return (...args) => {
      const result = last.then(() => task(...args));
      // The caller hears of a failure through `result`; the next task runs either way.
      last = result.catch(() => {});
      return result;
    };
  };
}
