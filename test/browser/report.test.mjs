import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { launchWithTwoShifts } from './launch.mjs';

// Prints the range's report to a real PDF, and gives the text of each page.
async function printReport({ page, user }) {
  await user.openTab('Summaries');
  await user.choose('Range');
  const html = await readFile(await user.download(/^Export PDF/), 'utf8');
  const printer = await page.context().newPage();
  await printer.setContent(html);
  return (await extractText(new Uint8Array(await printer.pdf()))).text;
}

test('the printed totals equal the screen’s', async () => {
  const app = await launchWithTwoShifts();

  const [text] = await printReport(app);

  assert.equal(await app.user.read(/^Total hours:/), 'Total hours: 17 h');
  assert.equal(await app.user.read(/^Pay: \$/), 'Pay: $191.00');
  assert.match(text, /^Total 2 16 h 1 h 17 h \$191\.00$/m);
});

test('every printed page of a long report has its header', async () => {
  const app = await launchWithTwoShifts();
  await app.user.copyFirstShiftTo(Array(60).fill('2027-01-11'));

  const pages = await printReport(app);

  assert.deepEqual(
    pages.map((text) => text.match(/Page \d of \d/)?.[0]),
    ['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3'],
  );
});
