import { Appearance } from 'react-native';
import { applyAppearance } from './applyAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance sets the native scheme to %s', (appearance, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  applyAppearance(appearance, '#121212');

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
