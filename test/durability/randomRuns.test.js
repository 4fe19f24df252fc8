import * as fc from 'fast-check';
import { createMemoryStorage } from '../../dev/memoryStorage';
import '../arbitraries';
import { buildSettings, buildShift, buildShifts, DAY } from '../builders';
import { failWriteNumber, openStore } from '../storage';

const PLAIN_SHIFT = buildShift();

const byId = (shifts) => new Map(shifts.map((shift) => [shift.id, shift]));

// Each step says what it means to leave under each id that it touches: a shift, or nothing.
const STEPS = {
  add: ({ store }) => saving(store, buildShift()),
  edit: ({ store, someShift = buildShift(), number }) =>
    saving(store, { ...someShift, notes: `Edit ${number}` }),
  delete: ({ store, someShift = PLAIN_SHIFT }) => ({
    intent: new Map([[someShift.id, undefined]]),
    run: () => store.deleteShift(someShift.id),
  }),
  import: ({ store, number }) => {
    const shifts = buildShifts(number);
    return { intent: byId(shifts), run: () => store.importShifts({ addedTypes: [], shifts }) };
  },
  deleteAll: ({ store, shifts }) => ({
    intent: new Map(shifts.map((shift) => [shift.id, undefined])),
    run: store.deleteAll,
  }),
  changeSettings: ({ store, number }) => ({
    intent: new Map(),
    settings: { overtimeRate: number },
    run: () => store.updateSettings({ overtimeRate: number }),
  }),
};

function saving(store, shift) {
  return { intent: byId([shift]), run: () => store.saveShift(shift) };
}

function settingUp({ store }) {
  const setup = { settings: buildSettings(), shiftTypes: [DAY] };
  return { intent: new Map(), run: () => store.finishSetup(setup) };
}

const anyRun = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    number: fc.nat(400),
    failingWrite: fc.nat(6),
    restarts: fc.boolean(),
  }),
  { minLength: 5, maxLength: 15 },
);

// Takes a step, and brings `expected` up to date. A step that fails may have done part of its work.
async function take({ name, number, failingWrite }, { storage, store, shown }, expected) {
  const { shifts } = shown();
  const context = { store, shifts, number, someShift: shifts[number % shifts.length] };
  const { intent, settings, run } = shown().settings ? STEPS[name](context) : settingUp(context);

  const hasFailed = failWriteNumber(storage, failingWrite);
  const [{ status }] = await Promise.allSettled([run()]);
  expect(status).toBe(hasFailed() ? 'rejected' : 'fulfilled');
  if (settings && !hasFailed()) expect(shown().settings).toMatchObject(settings);

  const shownById = byId(shown().shifts);
  for (const [id, shift] of intent) {
    if (status === 'rejected' && shownById.get(id) !== shift) continue;
    if (shift) expected.set(id, shift);
    else expected.delete(id);
  }
}

const asTexts = (shifts) => [...shifts].map((shift) => JSON.stringify(shift)).sort();

function checkAtEveryRestart(check) {
  const property = fc.asyncProperty(anyRun, async (steps) => {
    const storage = createMemoryStorage();
    const expected = new Map();
    let app = await openStore(storage);

    for (const step of steps) {
      await take(step, { storage, ...app }, expected);
      if (!step.restarts && step !== steps.at(-1)) continue;
      const before = app.shown();
      app = await openStore(storage);
      check({ before, after: app.shown(), expected });
    }
  });
  return fc.assert(property);
}

test('after any run, storage holds just the shifts that were reported as saved', () =>
  checkAtEveryRestart(({ after, expected }) => {
    expect(asTexts(after.shifts)).toEqual(asTexts(expected.values()));
  }));

test('after any run, what was shown is what was stored', () =>
  checkAtEveryRestart(({ before, after }) => {
    expect({ ...after, shifts: asTexts(after.shifts) }).toEqual({
      ...before,
      shifts: asTexts(before.shifts),
    });
  }));
