import { useLocale } from '../contexts/LocaleContext';
import { WEEK_START } from '../domain/dates';
import { PERIOD_KINDS } from '../domain/periods';
import { BY_THE_MINUTE, INTERVALS, isPayslipChoice } from '../domain/settings';

// The label and options of each setting that is picked from a list. A choice that belongs to
// "Match my payslip" is offered elsewhere only while it is the one in `settings`.
export function useSettingChoices(settings, { withPayslipChoices } = {}) {
  const { t } = useLocale();

  const optionsFor = (values, current, labelOf) =>
    values
      .filter((value) => withPayslipChoices || value === current || !isPayslipChoice(value))
      .map((value) => ({ value, label: labelOf(value) }));

  const intervalLabel = (minutes) =>
    minutes === BY_THE_MINUTE ? t('fields.byTheMinute') : t('units.minutes', { minutes });

  return {
    intervalMinutes: {
      label: t('fields.interval'),
      hint: t('fields.intervalHint'),
      options: optionsFor(INTERVALS, settings.intervalMinutes, intervalLabel),
    },
    homePeriod: {
      label: t('fields.homePeriod'),
      hint: t('fields.homePeriodHint'),
      options: optionsFor(PERIOD_KINDS, settings.homePeriod, (kind) => t(`periodKinds.${kind}`)),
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
