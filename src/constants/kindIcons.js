export const KIND_ICONS = {
  day: 'white-balance-sunny',
  night: 'weather-night',
  mixed: 'weather-sunset',
  special: 'star',
  custom: 'briefcase',
};
