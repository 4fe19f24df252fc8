import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { KindIcon } from '../../components/KindIcon';
import { pageStyles } from '../../components/Page';
import { QuietText } from '../../components/QuietText';
import { Tiles } from '../../components/Tiles';
import { useLocale } from '../../contexts/LocaleContext';
import { rangeSpanning } from '../../domain/ranges';
import { totalsOf } from '../../domain/totals';

const MOST_LISTED = 50;

export function ImportSummary({ fileName, preview }) {
  const { t, format } = useLocale();
  const { newRows, duplicateRows, invalidRows, mismatchedLines, newTypes } = preview;

  return (
    <View style={pageStyles.content}>
      <View>
        <Text variant="titleMedium">{fileName}</Text>
        <QuietText>{t('importPreview.hint')}</QuietText>
      </View>
      <Tiles
        figures={[
          { label: t('importPreview.new'), value: format.number(newRows.length), tone: 'pay' },
          { label: t('importPreview.duplicates'), value: format.number(duplicateRows.length) },
          {
            label: t('importPreview.invalid'),
            value: format.number(invalidRows.length),
            tone: invalidRows.length > 0 ? 'error' : undefined,
          },
        ]}
      />
      {newRows.length > 0 && <NewShiftsCard shifts={newRows} />}
      {newTypes.length > 0 && <NewTypesCard shiftTypes={newTypes} />}
      {mismatchedLines.length > 0 && <MismatchCard lines={mismatchedLines} />}
      {invalidRows.length > 0 && (
        <View>
          <Text variant="titleMedium" role="heading">
            {t('importPreview.invalidRows')}
          </Text>
          <QuietText>{t('importPreview.invalidRowsHint')}</QuietText>
        </View>
      )}
    </View>
  );
}

function NewShiftsCard({ shifts }) {
  const { t, format } = useLocale();
  const { workedMinutes, pay } = totalsOf(shifts);

  return (
    <Card
      isDense
      title={t('importPreview.newShifts')}
      subtitle={format.range(rangeSpanning(shifts))}
    >
      <FigureRow label={t('figures.hours')} value={format.hours(workedMinutes)} tone="hours" />
      <FigureRow label={t('figures.pay')} value={format.money(pay)} tone="pay" />
    </Card>
  );
}

function NewTypesCard({ shiftTypes }) {
  const { t, format } = useLocale();

  return (
    <Card isDense title={t('importPreview.newTypes')}>
      {shiftTypes.slice(0, MOST_LISTED).map(({ name, kind, baseRate }) => (
        <FigureRow
          key={name}
          leading={<KindIcon kind={kind} />}
          label={format.typeName(name)}
          value={t('units.perHour', { rate: format.rate(baseRate) })}
        />
      ))}
      <Unlisted total={shiftTypes.length} />
    </Card>
  );
}

function MismatchCard({ lines }) {
  const { t } = useLocale();
  const listed = lines.slice(0, MOST_LISTED).join(', ');

  return (
    <Card isDense title={t('importPreview.mismatch')} subtitle={t('importPreview.mismatchHint')}>
      <Text variant="bodyMedium">
        {t('importPreview.lines', { count: lines.length, lines: listed })}
      </Text>
      <Unlisted total={lines.length} />
    </Card>
  );
}

function Unlisted({ total }) {
  const { t, format } = useLocale();
  if (total <= MOST_LISTED) return null;
  return (
    <QuietText>{t('importPreview.more', { more: format.number(total - MOST_LISTED) })}</QuietText>
  );
}
