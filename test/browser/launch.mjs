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
