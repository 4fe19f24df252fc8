import { describeCrash } from './describeCrash';

function errorWith(message, frame) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n    at ${frame}` });
}

test('a crash is its error’s name and frames', () => {
  const error = errorWith('Bad note', 'save (address at index.android.bundle:1:2345)');

  expect(describeCrash(error)).toEqual({
    name: 'TypeError',
    frames: ['save (index.android.bundle:1:2345)'],
  });
});

test('a message that looks like a frame is left out', () => {
  const error = errorWith('Met Sam\n at ward (4:10:30)', 'save (main.jsbundle:1:2)');

  expect(describeCrash(error).frames).toEqual(['save (main.jsbundle:1:2)']);
});

test('the install’s folder is left out', () => {
  const error = errorWith('Oops', 'save (/var/Bundle/6F1C-22/Clockpenny.app/main.jsbundle:1:2)');

  expect(describeCrash(error).frames).toEqual(['save (main.jsbundle:1:2)']);
});

test('thrown text is left out', () => {
  expect(describeCrash('My note')).toEqual({ name: 'NonError', frames: [] });
});
