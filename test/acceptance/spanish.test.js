import { HEADER } from '../backups';
import { buildShift } from '../builders';
import { launch, launchFreshInstall, restart } from '../launch';
import { button, choose, labelled, openSetting, openTab, tap, type } from '../user';

const COLOMBIAN_PHONE = { languages: ['es'], regionCode: 'CO', decimalMark: ',', groupMark: '.' };

const launchInColombia = () =>
  launch({ phoneLocale: COLOMBIAN_PHONE, shifts: [buildShift({ baseRateSnap: 5000.5 })] });

test('a Spanish phone gets its first shift types in Spanish', async () => {
  await launchFreshInstall({ phoneLocale: COLOMBIAN_PHONE });

  expect(labelled('Noche: Tarifa por hora')).toBeOnTheScreen();
});

test('a Spanish phone gets Spanish dates and its own separators', async () => {
  await launchInColombia();

  expect(labelled('Esta semana, 11 ene – 17 ene 2027: $40.004,00')).toBeOnTheScreen();
});

test('a language chosen in Settings outlasts a restart', async () => {
  const app = await launch();
  await openSetting(/^Language/);
  await choose('Español');

  await restart(app);

  expect(button('Añadir turno')).toBeOnTheScreen();
});

test.each([
  ['Day', 'Día'],
  ['Ward', 'Ward'],
])('a shift saved as %s is shown as %s', async (shiftTypeName, shown) => {
  await launch({ phoneLocale: COLOMBIAN_PHONE, shifts: [buildShift({ shiftTypeName })] });

  await openTab('Historial');

  expect(button(new RegExp(`^Turno ${shown} del lunes`))).toBeOnTheScreen();
});

test('the PDF is in Spanish', async () => {
  const { sharedFiles } = await launchInColombia();
  await openTab('Resúmenes');

  await tap(/^Exportar PDF/);

  expect(sharedFiles[0].text).toContain('Informe de turnos, 11 ene – 17 ene 2027');
});

test('the CSV does not change', async () => {
  const { sharedFiles } = await launchInColombia();
  await openTab('Ajustes');

  await tap(/^Exportar CSV/);

  expect(sharedFiles[0].text).toContain(HEADER);
  expect(sharedFiles[0].text).toContain(',Day,0,false,,480,0,5000.5,15,1,1,15,40004.00');
});

test('the word DELETE does not change', async () => {
  await launchInColombia();
  await openTab('Ajustes');
  await tap('Eliminar todos los datos');

  await type('Escribe DELETE para confirmar', 'DELETE');

  expect(button('Eliminar')).toBeEnabled();
});
