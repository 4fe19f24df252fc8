import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure';
import { Note } from '../../components/Note';
import { QuietText } from '../../components/QuietText';
import { ONE_LINE_FONT_SCALE, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { wallClock } from '../../domain/dates';
import { unroundedMinutes } from '../../domain/duration';
import { startsLaterTonight } from '../../domain/habits';
import { multiplierOf } from '../../domain/pay';
import { findOverlap } from '../../domain/timeline';

// `shift` is null while the form has a mistake that stops it being priced.
export function ShiftPreview({ shift, hasOldRates }) {
  const { t, format } = useLocale();
  const multiplier = shift ? multiplierOf(shift) : 1;
  const payName = hasOldRates ? t('editor.payAtSavedRates') : t('figures.pay');
  const payLabel = multiplier === 1 ? payName : `${payName} (×${format.number(multiplier)})`;

  return (
    <>
      {shift && <OverlapWarning shift={shift} />}
      {shift && <TonightWarning shift={shift} />}
      {shift && <RoundingNote shift={shift} />}
      <View style={styles.figures}>
        <PreviewFigure
          label={t('figures.worked')}
          value={shift && format.hours(shift.workedMinutes)}
          tone="hours"
        />
        <PreviewFigure
          label={t('figures.overtime')}
          value={shift && format.hours(shift.overtimeMinutes)}
          tone="overtime"
        />
        <PreviewFigure
          label={payLabel}
          value={shift && format.money(shift.pay)}
          tone="pay"
          style={styles.pay}
        />
      </View>
    </>
  );
}

function PreviewFigure({ label, value, tone, style }) {
  const { t } = useLocale();
  const text = value ?? t('figures.none');

  return (
    <View accessible aria-label={`${label}: ${text}`} style={style}>
      <QuietText maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}>{label}</QuietText>
      <Figure variant="titleLarge" tone={tone} maxFontSizeMultiplier={ONE_LINE_FONT_SCALE}>
        {text}
      </Figure>
    </View>
  );
}

function OverlapWarning({ shift }) {
  const { t, format } = useLocale();
  const other = findOverlap(shift, useSavedData().shifts);
  if (!other) return null;

  const text = t('editor.overlap', {
    type: other.shiftTypeName,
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

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.large },
  pay: { flexGrow: 1, alignItems: 'flex-end' },
});
