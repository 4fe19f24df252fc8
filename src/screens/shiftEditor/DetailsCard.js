import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { WholeNumberField } from '../../components/NumberFields';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { lengthOf, MAX_NOTES_LENGTH } from '../../domain/validation/limits';

export function DetailsCard({ form }) {
  const { t } = useLocale();

  return (
    <Card title={t('editor.details')}>
      <WholeNumberField
        label={t('fields.rest')}
        placeholder="0"
        {...form.field('restMinutes')}
        onChange={(restMinutes) => form.change({ restMinutes, isRestChosen: true })}
        // Shown at once, because the preview has no figures until it is fixed.
        problem={form.problems.restMinutes}
      />
      <View style={styles.edgeToEdge}>
        <SwitchRow icon="calendar-star" label={t('days.holiday')} {...form.field('isHoliday')} />
      </View>
      <TextField
        multiline
        label={t('fields.notes')}
        hint={t('fields.notesLength', {
          length: lengthOf(form.typed.notes),
          max: MAX_NOTES_LENGTH,
        })}
        {...form.field('notes')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.medium, marginVertical: -SPACE.small },
});
