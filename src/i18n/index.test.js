import { readdirSync, readFileSync } from 'node:fs';
import { languageFor, LANGUAGES, TEXTS } from '.';

// Each text under its dotted key. A plural's forms count as one text.
function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) => {
    const text = value.other ?? value;
    return typeof text === 'string' ? [[prefix + name, text]] : flatten(value, `${prefix}${name}.`);
  });
}

const keysOf = (texts) =>
  flatten(texts)
    .map(([key]) => key)
    .sort();

function placeholdersOf(texts) {
  return Object.fromEntries(
    flatten(texts).map(([key, text]) => [key, text.match(/%{\w+}/g)?.sort()]),
  );
}

const SOURCE = readdirSync('src', { recursive: true })
  .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
  .map((path) => readFileSync(`src/${path}`, 'utf8'))
  .join('\n');

const capturesOf = (pattern) => [...SOURCE.matchAll(pattern)].map((match) => match[1]);

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the same keys as English', () => {
    expect(keysOf(TEXTS[language])).toEqual(keysOf(TEXTS.en));
  });

  test('fills in the same values as English', () => {
    expect(placeholdersOf(TEXTS[language])).toEqual(placeholdersOf(TEXTS.en));
  });
});

test('every key that the code names has a text', () => {
  const named = capturesOf(/'(\w+\.[\w.]+)'/g).filter((key) => key.split('.')[0] in TEXTS.en);
  const problems = capturesOf(/(?:refuse|BackupError)\('(\w+)'/g).map((code) => `problems.${code}`);
  const keys = keysOf(TEXTS.en);

  expect([...named, ...problems].filter((key) => !keys.includes(key))).toEqual([]);
});

test('every text is used', () => {
  const builtPrefixes = capturesOf(/`([\w.]+\.)\$\{/g);
  const isUsed = (key) =>
    SOURCE.includes(`'${key}'`) || builtPrefixes.some((prefix) => key.startsWith(prefix));

  expect(keysOf(TEXTS.en).filter((key) => !isUsed(key))).toEqual([]);
});

test.each([
  [['ca', 'es', 'en'], 'es'],
  [['fr'], 'en'],
])('a phone that prefers %j gets %s', (wishes, language) => {
  expect(languageFor('system', wishes)).toBe(language);
});
