import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/ChipChoice';
import { Note } from '../../components/Note';
import { DateField, TimeField } from '../../components/picker/PickerField';
import { SideBySide } from '../../components/SideBySide';
import { useLocale } from '../../contexts/LocaleContext';
import { plusDays } from '../../domain/dates';
import { endsNextDay } from '../../domain/duration';
import { useToday } from '../../hooks/useToday';

export function WhenCard({ form }) {
  const { t } = useLocale();
  const today = useToday();
  const nearDates = [
    { value: plusDays(today, -1), label: t('days.yesterday') },
    { value: today, label: t('days.today') },
  ];

  const timeField = (name) => ({
    value: form.typed[name],
    onChange: (time) => form.change({ [name]: time, areTimesChosen: true }),
  });

  return (
    <Card isDense title={t('editor.when')}>
      <DateField label={t('fields.date')} pattern="dayAndDate" {...form.field('date')} />
      <ChipChoice
        hidesLabel
        perRow={2}
        label={t('fields.date')}
        options={nearDates}
        {...form.field('date')}
      />
      <SideBySide>
        <TimeField label={t('fields.startTime')} {...timeField('startTime')} />
        <TimeField label={t('fields.endTime')} {...timeField('endTime')} />
      </SideBySide>
      {endsNextDay(form.typed) && (
        <Note tone="info" icon="calendar-arrow-right" text={t('editor.endsNextDay')} />
      )}
    </Card>
  );
}
