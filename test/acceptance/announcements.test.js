import { AccessibilityInfo } from 'react-native';
import { launch, launchFreshInstall } from '../launch';
import { logShift, tap } from '../user';

test('a screen reader hears a toast', async () => {
  await launch();

  await logShift({});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Shift saved');
});

test('a screen reader hears a field’s mistake', async () => {
  await launchFreshInstall();

  await tap('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a number.');
});
