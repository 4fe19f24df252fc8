/** @jest-environment node */
import { startAnalyticsServer } from '../../../test/analyticsServer';
import { createAnalytics } from './createAnalytics';

let server;

beforeEach(async () => {
  server = await startAnalyticsServer();
});

afterEach(() => server.stop());

function connect(options) {
  return createAnalytics({ url: server.url, appVersion: '1.2.3', platform: 'ios', ...options });
}

test('an event carries its name, counts, the app version and the platform', async () => {
  await connect().track('csv_exported', { shifts: 20 });

  expect(server.bodies).toEqual([
    {
      appVersion: '1.2.3',
      platform: 'ios',
      reports: [{ event: 'csv_exported', counts: { shifts: 20 } }],
    },
  ]);
});

test('text never rides along with an event', async () => {
  await connect().track('shift_saved', { notes: 'Private' });

  expect(server.bodies[0].reports[0].counts).toEqual({});
});

test('a crash report does not carry the error’s message', async () => {
  await connect().recordError(new RangeError('Private'));

  expect(server.bodies[0].reports[0].crash.name).toBe('RangeError');
  expect(JSON.stringify(server.bodies)).not.toContain('Private');
});

test('an empty URL drops events', async () => {
  await connect({ url: '' }).track('shift_saved');

  expect(server.bodies).toEqual([]);
});

test('a server that hangs is given up on without an error', async () => {
  server.will('hang');

  await expect(connect({ timeoutMs: 20 }).track('shift_saved')).resolves.toBeUndefined();
});

test('a closed port is no error', async () => {
  const analytics = connect();
  server.stop();

  await expect(analytics.track('shift_saved')).resolves.toBeUndefined();
});

test('an event that the server refuses is dropped', async () => {
  const analytics = connect();
  server.will('refuse');
  await analytics.track('shift_saved');
  server.will('answer');

  await analytics.track('pdf_exported');

  expect(server.lastEvents()).toEqual(['pdf_exported']);
});

test('an event that got no answer goes with the next', async () => {
  const analytics = connect();
  server.will('hangUp');
  await analytics.track('shift_saved');
  server.will('answer');

  await analytics.track('pdf_exported');

  expect(server.lastEvents()).toEqual(['shift_saved', 'pdf_exported']);
});

test('at most 50 events wait', async () => {
  const analytics = connect();
  server.will('hangUp');
  for (let sent = 0; sent < 60; sent += 1) await analytics.track('shift_saved');

  await analytics.track('pdf_exported');

  expect(server.lastEvents()).toEqual([...Array(50).fill('shift_saved'), 'pdf_exported']);
});

test('dropping what is unsent empties the queue', async () => {
  const analytics = connect();
  server.will('hangUp');
  await analytics.track('shift_saved');

  analytics.dropUnsent();

  await analytics.track('pdf_exported');
  expect(server.lastEvents()).toEqual(['pdf_exported']);
});

test('dropping what is unsent gives up the request under way', async () => {
  const analytics = connect();
  server.will('hang');
  const underWay = analytics.track('csv_exported');
  await server.nextBody();
  server.will('answer');

  analytics.dropUnsent();

  await underWay;
  await analytics.track('pdf_exported');
  expect(server.lastEvents()).toEqual(['pdf_exported']);
});
