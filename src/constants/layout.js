export const SPACE = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 };
export const RADIUS = { field: 8, card: 12, dialog: 24, round: 999 };
export const ICON_SIZE = { small: 16, medium: 20, large: 24, huge: 48 };
export const SHADOW = {
  card: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.28)',
};
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 60;

// The floating button with its margins: the room that a list leaves free at its end.
export const FLOATING_BUTTON_ROOM = TOUCH_TARGET + 2 * SPACE.medium;

// For labels that cannot wrap, which the largest system fonts would otherwise cut off.
export const ONE_LINE_FONT_SCALE = 1.3;
