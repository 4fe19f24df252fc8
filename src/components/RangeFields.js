import { useLocale } from '../contexts/LocaleContext';
import { useToday } from '../hooks/useToday';
import { FieldFrame } from './FieldFrame';
import { DateField } from './picker/PickerField';
import { SideBySide } from './SideBySide';

export function RangeFields({ range, problem, onChange }) {
  const { t } = useLocale();
  const today = useToday();
  const suggestion = range.from ?? range.to ?? today;

  return (
    <FieldFrame problem={problem}>
      <SideBySide>
        <DateField
          label={t('fields.from')}
          value={range.from}
          suggestion={suggestion}
          onChange={(from) => onChange({ ...range, from })}
        />
        <DateField
          label={t('fields.to')}
          value={range.to}
          suggestion={suggestion}
          onChange={(to) => onChange({ ...range, to })}
        />
      </SideBySide>
    </FieldFrame>
  );
}
