import { en } from './en';
import { es } from './es';

// Each name that the app gives a first shift type, in any language, with that type's kind.
export const KIND_BY_FIRST_NAME = new Map(
  [en, es].flatMap(({ kinds }) => Object.entries(kinds).map(([kind, name]) => [name, kind])),
);
