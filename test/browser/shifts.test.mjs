import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchWithTwoShifts } from './launch.mjs';

test('a day and a night show the right pay after a reload', async () => {
  const { page, user } = await launchWithTwoShifts();

  await page.reload();

  assert.equal(await user.read(/^This week,/), 'This week, Jan 11 – Jan 17, 2027: $191.00');
  await user.openTab('History');
  assert.match(await user.read(/^Day shift on/), /9 h with 1 h overtime, \$95\.00$/);
  assert.match(await user.read(/^Night shift on/), /8 h with 0 h overtime, \$96\.00$/);
});

test('dragging a row to the left deletes it after a confirmation', async () => {
  const { page, user } = await launchWithTwoShifts();
  await user.openTab('History');
  const row = await page.getByLabel(/^Day shift on/).boundingBox();

  await page.mouse.move(300, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(100, row.y + 20, { steps: 10 });
  await page.mouse.up();
  await user.tap('Delete');
  await page.getByText('Shift deleted').waitFor();

  assert.equal(await user.read(/^January 2027/), 'January 2027: 8 h, $96.00');
});

test('at 360×640, Home’s figures end above "Add shift" without scrolling', async () => {
  const { page } = await launchWithTwoShifts({ viewport: { width: 360, height: 640 } });

  const lastFigure = await page.getByLabel('Overtime: 1 h').boundingBox();
  const addShift = await page.getByRole('button', { name: 'Add shift' }).boundingBox();

  assert.ok(lastFigure.y + lastFigure.height < addShift.y);
  assert.ok(addShift.y + addShift.height < 640);
});
