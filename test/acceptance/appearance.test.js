import { screen } from '@testing-library/react-native';
import { launch } from '../launch';
import { choose, openSetting, openTab } from '../user';

async function chooseDark() {
  await openSetting(/^Appearance/);
  await choose('Dark');
}

test('choosing Dark turns the text light', async () => {
  await launch();

  await chooseDark();

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#ECEDEE' });
});

test('choosing Dark themes the phone’s own pickers too', async () => {
  const { applyAppearance } = await launch();

  await chooseDark();

  expect(applyAppearance).toHaveBeenLastCalledWith('dark', '#121212');
});

test('the splash screen stays while the data is being read', async () => {
  const { hideSplash } = await launch({ storage: { getItem: () => new Promise(() => {}) } });

  expect(hideSplash).not.toHaveBeenCalled();
});

test('the splash screen goes once the data is read', async () => {
  const { hideSplash } = await launch();

  expect(hideSplash).toHaveBeenCalledTimes(1);
});

test('Settings shows the version', async () => {
  await launch();

  await openTab('Settings');

  expect(screen.getByText('Clockpenny, version 1.2.3')).toBeOnTheScreen();
});
