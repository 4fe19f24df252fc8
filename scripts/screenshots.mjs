// Takes the README's pictures from the exported sample.
import { startPreview } from './preview.mjs';

const LARGE_PHONE = { viewport: { width: 412, height: 900 }, deviceScaleFactor: 1.5 };
const ANIMATIONS_END_MS = 700;

const PICTURES = [
  { name: 'home' },
  { name: 'editor', tap: ['button', /^Day 07:00/] },
  { name: 'history', tap: ['tab', 'History'] },
  { name: 'summaries', tap: ['tab', 'Summaries'], colorScheme: 'dark' },
  { name: 'payslip', tap: ['button', 'Payslip check'], grossPay: '614.50', colorScheme: 'dark' },
];

const preview = await startPreview('build/sample');
for (const { name, tap: [role, label] = [], grossPay, colorScheme } of PICTURES) {
  const page = await preview.openApp({ ...LARGE_PHONE, colorScheme });
  await page.getByRole('button', { name: 'Add shift' }).waitFor();
  if (role) await page.getByRole(role, { name: label }).click();
  if (grossPay) {
    await page.getByLabel('Gross pay').fill(grossPay);
    await page.keyboard.press('Enter');
    await page.getByText('Matches').waitFor();
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATIONS_END_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await preview.stop();
