import axios from 'axios';
import { describeCrash } from './describeCrash';

const TIMEOUT_MS = 10000;
const MAX_QUEUED = 50;

function countsIn(props) {
  return Object.fromEntries(Object.entries(props).filter(([, value]) => Number.isInteger(value)));
}

// Sends each report at once. One that gets no answer waits in memory and goes with the next; one
// that the server refuses is dropped. No call ever rejects.
export function createAnalytics({ url, appVersion, platform, timeoutMs = TIMEOUT_MS }) {
  let queue = [];
  let sending = new AbortController();

  async function send(report) {
    if (!url) return;
    const reports = [...queue, report];
    const { signal } = sending;
    queue = [];
    try {
      // Without credentials, no cookie can tell one phone from another.
      const options = { timeout: timeoutMs, signal, withCredentials: false };
      await axios.post(url, { appVersion, platform, reports }, options);
    } catch (error) {
      if (!error.response && !signal.aborted) queue = [...reports, ...queue].slice(-MAX_QUEUED);
    }
  }

  return {
    track: (event, props = {}) => send({ event, counts: countsIn(props) }),
    recordError: (error) => send({ crash: describeCrash(error) }),

    dropUnsent() {
      sending.abort();
      sending = new AbortController();
      queue = [];
    },
  };
}
