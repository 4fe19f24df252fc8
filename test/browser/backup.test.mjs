import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launch, launchWithTwoShifts } from './launch.mjs';

const storedTexts = (page) => page.evaluate(() => ({ ...localStorage }));

async function launchAndExport() {
  const { page, user } = await launchWithTwoShifts();
  await user.openTab('Settings');
  return { page, user, backup: await user.download(/^Export CSV/) };
}

test('check 10: a downloaded backup brings back 20 shifts after all data is deleted', async () => {
  const { user } = await launch();
  for (let day = 1; day <= 20; day += 1) {
    await user.logShift({ date: `2026-12-${String(day).padStart(2, '0')}` });
  }
  await user.openTab('Settings');
  const backup = await user.download(/^Export CSV/);
  await user.deleteAllData();
  await user.finishSetup();

  await user.openTab('Settings');
  await user.pickFile(/^Import CSV/, backup);
  assert.equal(await user.read(/^New:/), 'New: 20');
  await user.tap('Import 20 shifts');

  await user.openTab('History');
  assert.equal(await user.read(/^December 2026/), 'December 2026: 160 h, $1,600.00');
});

test('check 11: a downloaded backup of shifts that are already there adds none', async () => {
  const { user, backup } = await launchAndExport();

  await user.pickFile(/^Import CSV/, backup);

  assert.equal(await user.read(/^Duplicates:/), 'Duplicates: 2');
  assert.equal(await user.read(/^New:/), 'New: 0');
});

test('check 12: a file with the wrong header is refused and changes nothing', async () => {
  const { page, user } = await launchAndExport();
  const before = await storedTexts(page);
  const file = { name: 'rent.csv', mimeType: 'text/csv', buffer: Buffer.from('name,amount') };

  await user.pickFile(/^Import CSV/, file);

  await page.getByText('Not a shift backup file').waitFor();
  assert.deepEqual(await storedTexts(page), before);
});
