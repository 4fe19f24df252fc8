import { useLocale } from '../contexts/LocaleContext';
import { WEEK_START } from '../domain/dates';
import { PERIOD_KINDS } from '../domain/periods';
import { INTERVALS } from '../domain/settings';

// The label and options of each setting that is picked from a list.
export function useSettingChoices() {
  const { t } = useLocale();
  const optionsFor = (values, labelOf) => values.map((value) => ({ value, label: labelOf(value) }));

  return {
    intervalMinutes: {
      label: t('fields.interval'),
      hint: t('fields.intervalHint'),
      options: optionsFor(INTERVALS, (minutes) => t('units.minutes', { minutes })),
    },
    homePeriod: {
      label: t('fields.homePeriod'),
      hint: t('fields.homePeriodHint'),
      options: optionsFor(PERIOD_KINDS, (kind) => t(`periodKinds.${kind}`)),
    },
    weekStart: {
      label: t('fields.weekStart'),
      options: [
        { value: WEEK_START.monday, label: t('days.monday') },
        { value: WEEK_START.sunday, label: t('days.sunday') },
      ],
    },
  };
}
