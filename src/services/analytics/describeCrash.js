const MAX_FRAMES = 30;
const FRAME = /^\s*at (?:(\S+) .*?)?([^\s/(]+:\d+:\d+)\)?$/;

// Gives an error's name and stack frames. Its message is left out, because it may quote a note.
// So are the frames' folders, whose names identify one install.
export function describeCrash(error) {
  if (typeof error?.stack !== 'string') return { name: 'NonError', frames: [] };

  const messageLineCount = String(error.message).split('\n').length;
  const frames = [];
  for (const line of error.stack.split('\n').slice(messageLineCount)) {
    const [, caller = 'anonymous', place] = line.replace(/[^\s(]*\//g, '').match(FRAME) ?? [];
    if (place) frames.push(`${caller} (${place})`);
  }
  return { name: error.name, frames: frames.slice(0, MAX_FRAMES) };
}
