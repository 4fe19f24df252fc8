import { accept, refuse } from '../../../domain/validation/readings';

// A spreadsheet saves true and false in its own language.
const TRUE_WORDS = ['true', '1', 'yes', 'verdadero', 'verdadeiro', 'vero', 'vrai', 'waar', 'wahr'];
const FALSE_WORDS = ['false', '0', '', 'no', 'falso', 'faux', 'onwaar', 'falsch'];

export function readFlag(text) {
  const word = text.trim().toLowerCase();
  if (TRUE_WORDS.includes(word)) return accept(true);
  if (FALSE_WORDS.includes(word)) return accept(false);
  return refuse('notAFlag');
}
