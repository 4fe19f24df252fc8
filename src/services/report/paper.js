// Sizes are in points.
const LETTER = { name: 'letter', width: 612, height: 792 };
const A4 = { name: 'A4', width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX'];

export function paperFor(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
