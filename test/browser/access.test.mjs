import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchWithTwoShifts } from './launch.mjs';

const ROLES = ['button', 'radio', 'switch', 'tab', 'textbox'];

// Each screen, by the tab that it is on and the button that opens it.
const SCREENS = [
  ['Home'],
  ['Home', 'Add shift'],
  ['Home', 'Payslip check'],
  ['History'],
  ['Summaries'],
  ['Settings'],
  ['Settings', /^Night:/],
  ['Settings', /^Overtime rate:/],
  ['Settings', /^Match my payslip/],
];

async function controlsOn(page) {
  const controls = [];
  for (const role of ROLES) {
    for (const control of await page.getByRole(role).all()) {
      const label = await control.getAttribute('aria-label');
      controls.push({ role, label, ...(await control.boundingBox()) });
    }
  }
  return controls;
}

async function everyControl() {
  const { page, user } = await launchWithTwoShifts({ viewport: { width: 360, height: 640 } });
  const controls = [];
  for (const [tab, button] of SCREENS) {
    await user.openTab(tab);
    if (button) await user.tap(button);
    controls.push(...(await controlsOn(page)));
    await page.reload();
  }
  return controls;
}

test('every control', async (t) => {
  const controls = await everyControl();

  await t.test('has a label', () => {
    assert.deepEqual(
      controls.filter((control) => !control.label),
      [],
    );
  });

  await t.test('is at least 48 points each way', () => {
    assert.deepEqual(
      controls.filter(({ width, height }) => Math.round(Math.min(width, height)) < 48),
      [],
    );
  });
});
