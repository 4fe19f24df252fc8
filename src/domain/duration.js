// Times are HH:mm as the wall clock showed them, so 22:00–06:00 is 8 h on every night of the year.
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function minutesSinceMidnight(time) {
  const [hours, minutes] = time.split(':');
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

export function endsNextDay({ startTime, endTime }) {
  return endTime <= startTime;
}

export function spanMinutes(shift) {
  const minutes = minutesSinceMidnight(shift.endTime) - minutesSinceMidnight(shift.startTime);
  return endsNextDay(shift) ? minutes + MINUTES_PER_DAY : minutes;
}

export function lastsFullDay(shift) {
  return spanMinutes(shift) === MINUTES_PER_DAY;
}

export function unroundedMinutes(shift) {
  return spanMinutes(shift) - shift.restMinutes;
}

export function roundToInterval(minutes, interval) {
  return Math.round(minutes / interval) * interval;
}

export function regularMinutesOf({ workedMinutes, overtimeMinutes }) {
  return workedMinutes - overtimeMinutes;
}
