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

    async finishSetup() {
      await user.type('Day: Hourly rate', '10');
      await user.type('Night: Hourly rate', '12');
      await user.type('Overtime rate', '15');
      await user.tap('Save');
    },

    async logShift({ shiftType, date, start, end, rest = '0', notes = '' }) {
      await user.tap('Add shift');
      await user.choose(shiftType);
      await user.pick('Date', date);
      await user.pick('Start time', start);
      await user.pick('End time', end);
      await user.type('Rest (minutes)', rest);
      await user.type('Notes', notes);
      await user.tap('Save');
      await labelled('Notes').waitFor({ state: 'detached' });
    },
  };
  return user;
}

export const MONDAY_DAY = {
  shiftType: 'Day',
  date: '2027-01-11',
  start: '08:00',
  end: '18:00',
  rest: '60',
};
export const TUESDAY_NIGHT = {
  shiftType: 'Night',
  date: '2027-01-12',
  start: '22:00',
  end: '06:00',
};
