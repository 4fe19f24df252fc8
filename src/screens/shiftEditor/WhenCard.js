import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { DateField, TimeField } from '../../components/picker/PickerField';
import { SideBySide } from '../../components/SideBySide';
import { useLocale } from '../../contexts/LocaleContext';
import { endsNextDay } from '../../domain/duration';

export function WhenCard({ form }) {
  const { t } = useLocale();

  return (
    <Card title={t('editor.when')}>
      <DateField label={t('fields.date')} pattern="dayAndDate" {...form.field('date')} />
      <SideBySide>
        <TimeField label={t('fields.startTime')} {...form.field('startTime')} />
        <TimeField label={t('fields.endTime')} {...form.field('endTime')} />
      </SideBySide>
      {endsNextDay(form.typed) && (
        <Note tone="info" icon="calendar-arrow-right" text={t('editor.endsNextDay')} />
      )}
    </Card>
  );
}
