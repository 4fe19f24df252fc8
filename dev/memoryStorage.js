// Android stores a larger value, then rejects every read of it.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

// AsyncStorage's three calls over a Map. `failWhen` takes a test of ({ call, key }), and makes
// each call that passes it reject.
export function createMemoryStorage(initialTexts = {}) {
  const texts = new Map(Object.entries(initialTexts));
  let shouldFail = () => false;

  function failIfTold(call, key) {
    if (shouldFail({ call, key })) throw new Error(`${call} failed for ${key}`);
  }

  return {
    async getItem(key) {
      failIfTold('getItem', key);
      if (!texts.has(key)) return null;
      const text = texts.get(key);
      if (new TextEncoder().encode(text).length > MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return text;
    },

    async setItem(key, text) {
      failIfTold('setItem', key);
      texts.set(key, text);
    },

    async removeItem(key) {
      failIfTold('removeItem', key);
      texts.delete(key);
    },

    failWhen(test) {
      shouldFail = test;
    },

    stopFailing() {
      shouldFail = () => false;
    },

    contents: () => Object.fromEntries(texts),
  };
}
