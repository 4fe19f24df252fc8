import { readByProvenConvention } from './conventions';

const WITH_POINT = /^-?(\d+|[1-9]\d{0,2}([,\s]\d{3})+)(\.\d+)?$/;
const WITH_COMMA = /^-?(\d+|[1-9]\d{0,2}([.\s]\d{3})+)(,\d+)?$/;
const CURRENCY_SIGN = /^\s*[$€£¥]|[$€£¥]\s*$/;

function readNumber(cell, pattern, decimalMark) {
  const text = cell.replace(CURRENCY_SIGN, '').trim();
  if (!pattern.test(text)) return null;
  const [whole, decimals = '0'] = text.split(decimalMark);
  return Number(`${whole.replace(/[.,\s]/g, '')}.${decimals}`);
}

const BY_DECIMAL_MARK = {
  '.': (text) => readNumber(text, WITH_POINT, '.'),
  ',': (text) => readNumber(text, WITH_COMMA, ','),
};

export function readNumbers(texts, delimiter) {
  // A spreadsheet separates cells with semicolons when its decimal mark is the comma.
  const likelyMark = delimiter === ';' ? ',' : '.';
  const usesLikelyMark = texts.some((text) => text.includes(likelyMark));

  return readByProvenConvention(texts, {
    conventions: Object.values(BY_DECIMAL_MARK),
    ifUnproven: usesLikelyMark ? BY_DECIMAL_MARK[likelyMark] : null,
    unreadable: 'notANumber',
    ambiguous: 'ambiguousNumber',
  });
}
