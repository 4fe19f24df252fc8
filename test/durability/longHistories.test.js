import { createSampleData } from '../../dev/sample/sampleData';
import { readPickedFile } from '../../src/services/backup/readPickedFile';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { THURSDAY } from '../builders';
import { fileHolding } from '../fakes/fakeFiles';
import { importInto, openStore, shownAfterRestart, storageHolding } from '../storage';

test.each([
  ['5,000 shifts with 500 emoji in each note', 5000, '😀'.repeat(500)],
  ['25,000 shifts', 25000, 'Late handover'],
])('%s are whole after an export, an import and a restart', async (_history, count, notes) => {
  const { shifts } = createSampleData({ today: THURSDAY, count });
  const backup = writeBackup(shifts.map((shift) => ({ ...shift, notes })));
  const storage = storageHolding();

  await importInto(await openStore(storage), await readPickedFile(fileHolding(backup)));

  const restored = (await shownAfterRestart(storage)).shifts;
  expect(restored).toHaveLength(count);
  expect(writeBackup(restored) === backup).toBe(true);
});
