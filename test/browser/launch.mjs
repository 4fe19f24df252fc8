import { after } from 'node:test';
import { startPreview } from '../../scripts/preview.mjs';
import { userOf } from './user.mjs';

const preview = await startPreview('build/preview');
after(preview.stop);

// A new install, set up with Day at 10/h, Night at 12/h and overtime at 15/h.
export async function launch(options) {
  const page = await preview.openApp(options);
  const user = userOf(page);
  await user.finishSetup();
  return { page, user };
}

// A Day shift that pays 95.00 and a Night shift that pays 96.00, both in this week.
export async function launchWithTwoShifts(options) {
  const { page, user } = await launch(options);
  await user.logShift({
    shiftType: 'Day',
    date: '2027-01-11',
    start: '08:00',
    end: '18:00',
    rest: '60',
    notes: '=Año, "nuevo" 😀',
  });
  await user.logShift({ shiftType: 'Night', date: '2027-01-12', start: '22:00', end: '06:00' });
  return { page, user };
}
