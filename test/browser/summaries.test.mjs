import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchWithTwoShifts } from './launch.mjs';

const MOST_SCROLLS = 200;

test('scrolling Summaries reaches the oldest of 30 periods', async () => {
  const { page, user } = await launchWithTwoShifts();
  const dates = Array.from({ length: 29 }, (_, years) => `${1998 + years}-01-05`);
  await user.copyFirstShiftTo(dates);
  await user.openTab('Summaries');
  const oldest = page.getByText('Jan 5 – Jan 11, 1998');

  await page.mouse.move(200, 400);
  for (let scrolls = 0; scrolls < MOST_SCROLLS && !(await oldest.isVisible()); scrolls += 1) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(100);
  }

  assert.ok(await oldest.isVisible());
});
