import { TIME_PATTERN } from '../../../domain/duration';
import { accept, refuse } from '../../../domain/validation/readings';

// 8:00, 08:00:00, 8:00 PM or 8:00:00 p. m.
const CLOCK_TIME = /^(\d{1,2}):(\d{2})(?::00)?(?:\s*([ap])\.?\s*m\.?)?$/;
const HALF_DAY_HOURS = 12;

export function readTime(text) {
  const match = text.trim().toLowerCase().match(CLOCK_TIME);
  if (!match) return refuse('notATime');

  const [, hoursText, minutes, half] = match;
  let hours = Number(hoursText);
  if (half && hours > HALF_DAY_HOURS) return refuse('notATime');
  if (half) hours = (hours % HALF_DAY_HOURS) + (half === 'p' ? HALF_DAY_HOURS : 0);

  const time = `${String(hours).padStart(2, '0')}:${minutes}`;
  return TIME_PATTERN.test(time) ? accept(time) : refuse('notATime');
}
