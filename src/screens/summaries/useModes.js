import { useState } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { CALENDAR_KINDS, PAY_PERIOD_KINDS } from '../../domain/periods';

// A mode is a kind of period, or 'range'. It follows the home period until the user picks one.
export function useModes(homePeriod) {
  const { t } = useLocale();
  const [picked, setMode] = useState(null);

  const modes = CALENDAR_KINDS.map((kind) => ({ value: kind, label: t(`periodKinds.${kind}`) }));
  modes.push({ value: 'range', label: t('summaries.range') });
  if (PAY_PERIOD_KINDS.includes(homePeriod)) {
    modes.push({ value: homePeriod, label: t('summaries.payPeriod') });
  }

  const isOffered = modes.some(({ value }) => value === picked);
  return { modes, mode: isOffered ? picked : homePeriod, setMode };
}
