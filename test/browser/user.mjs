import { readFile } from 'node:fs/promises';

// What a user does in the preview, found by role, label and text.
export function userOf(page) {
  const find = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const labelled = (label) => page.getByLabel(label, { exact: true });

  const user = {
    tap: (name) => find('button', name).click(),
    choose: (name) => find('radio', name).click(),
    openTab: (name) => find('tab', name).click(),
    type: (label, text) => labelled(label).fill(text),
    read: (label) => labelled(label).getAttribute('aria-label'),

    async pick(label, value) {
      await user.tap(new RegExp(`^${label}:`));
      await user.type('Picker', value);
      await user.tap('Done');
    },

    async download(buttonName) {
      const [download] = await Promise.all([page.waitForEvent('download'), user.tap(buttonName)]);
      return download.path();
    },

    async pickFile(buttonName, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.tap(buttonName)]);
      await chooser.setFiles(file);
    },

    // By way of a backup, which is far quicker than logging each.
    async copyFirstShiftTo(dates) {
      await user.openTab('Settings');
      const backup = await readFile(await user.download(/^Export CSV/), 'utf8');
      const [header, row] = backup.split('\r\n');
      const cellsAfterDate = row.split(',').slice(2);
      const copies = dates.map((date, id) => [id, date, ...cellsAfterDate].join(','));
      const buffer = Buffer.from([header, ...copies].join('\n'));
      await user.pickFile(/^Import CSV/, { name: 'copies.csv', mimeType: 'text/csv', buffer });
      await user.tap(`Import ${dates.length} shifts`);
    },

    async deleteAllData() {
      await user.tap('Delete all data');
      await user.type('Type DELETE to confirm', 'DELETE');
      await user.tap('Delete');
    },

    async finishSetup() {
      await user.type('Day: Hourly rate', '10');
      await user.type('Night: Hourly rate', '12');
      await user.type('Overtime rate', '15');
      await user.tap('Save');
    },

    async logShift({ shiftType, date, start, end, rest, notes }) {
      await user.tap('Add shift');
      if (shiftType) await user.choose(shiftType);
      if (date) await user.pick('Date', date);
      if (start) await user.pick('Start time', start);
      if (end) await user.pick('End time', end);
      if (rest) await user.type('Rest (minutes)', rest);
      if (notes) await user.type('Notes', notes);
      await user.tap('Save');
      await labelled('Notes').waitFor({ state: 'detached' });
    },
  };
  return user;
}
