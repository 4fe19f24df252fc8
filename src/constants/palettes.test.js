import { BANNER, DARK, LIGHT } from './palettes';

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function luminanceOf(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const share = parseInt(digits, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...colors) {
  const luminances = colors.map(luminanceOf);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXTS = ['text', 'quietText', 'blue', 'green', 'orange', 'red'];
const GROUNDS = ['page', 'card', 'sheet', 'field'];
const PAIRS = [
  ...TEXTS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ['onAccent', 'blue'],
  ['onAccent', 'red'],
  ['onBlueContainer', 'blueContainer'],
  ['onOrangeContainer', 'orangeContainer'],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('no text in the %s theme has a contrast under 4.5', (_name, palette) => {
  const faint = PAIRS.filter(([text, ground]) => contrastOf(palette[text], palette[ground]) < 4.5);

  expect(faint).toEqual([]);
});

test('the banner’s faintest text has a contrast of 4.5 on its lightest blue', () => {
  expect(contrastOf(BANNER.quietText, BANNER.from)).toBeGreaterThanOrEqual(4.5);
});
