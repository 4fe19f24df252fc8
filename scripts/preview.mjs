import { once } from 'node:events';
import { createServer } from 'node:http';
import serveFiles from 'serve-handler';
import { launchChromium } from './chromium.mjs';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };
const THURSDAY_EVENING = '2027-01-14T18:00:00Z';

// Serves an exported preview on loopback, and opens it in Chromium at a phone's size.
export async function startPreview(folder) {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: folder }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await launchChromium();

  return {
    async openApp(options) {
      const context = await browser.newContext({ ...PHONE, ...options });
      await context.clock.install({ time: THURSDAY_EVENING });
      const page = await context.newPage();
      await page.goto(`http://127.0.0.1:${server.address().port}`);
      return page;
    },

    async stop() {
      await browser.close();
      server.close();
    },
  };
}
