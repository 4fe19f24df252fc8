import { Note } from '../../components/Note';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { wallClock } from '../../domain/dates';
import { unroundedMinutes } from '../../domain/duration';
import { startsLaterTonight } from '../../domain/habits';
import { findOverlap } from '../../domain/timeline';

export function ShiftNotices({ shift }) {
  return (
    <>
      <OverlapWarning shift={shift} />
      <TonightWarning shift={shift} />
      <RoundingNote shift={shift} />
    </>
  );
}

function OverlapWarning({ shift }) {
  const { t, format } = useLocale();
  const other = findOverlap(shift, useSavedData().shifts);
  if (!other) return null;

  const text = t('editor.overlap', {
    type: format.typeName(other.shiftTypeName),
    date: format.date(other.date, 'dayAndMonth'),
    times: format.times(other),
  });
  return <Note tone="warning" text={text} />;
}

function TonightWarning({ shift }) {
  const { t } = useLocale();
  if (!startsLaterTonight(shift, wallClock(new Date()))) return null;
  return <Note tone="warning" text={t('editor.notStarted')} />;
}

function RoundingNote({ shift }) {
  const { t, format } = useLocale();
  const exact = unroundedMinutes(shift);
  if (exact === shift.workedMinutes) return null;

  const text = t('editor.rounded', {
    exact: format.duration(exact),
    rounded: format.hours(shift.workedMinutes),
  });
  return <Note tone="info" text={text} />;
}
