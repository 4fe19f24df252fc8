// Sends nothing, and keeps each call in `calls`.
export function createFakeAnalytics() {
  const calls = [];

  return {
    calls,
    track: (event, props) => calls.push({ event, props }),
    recordError: (error) => calls.push({ error }),
    dropUnsent() {},
  };
}
