import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { KindIcon } from '../../components/KindIcon';
import {
  OwnOvertimeRateField,
  RateAndHoursFields,
  TypeNameField,
  UsualRestField,
} from '../../components/ShiftTypeFields';
import { ICON_SIZE, SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';

export function OtherTypesCard({ form, dayForm, isRestoring }) {
  const { t } = useLocale();
  const otherForms = form.typed.typeForms.filter((typeForm) => typeForm !== dayForm);

  return (
    <Card
      title={t('setup.otherTypes')}
      subtitle={t('setup.otherTypesHint', { type: dayForm.name })}
    >
      {otherForms.map((typeForm) => (
        <OtherType
          key={typeForm.id}
          typeForm={typeForm}
          field={(name) => form.typeField(typeForm, name)}
          dayRate={dayForm.baseRate}
          isNew={form.addedTypeIds.includes(typeForm.id)}
          onRemove={() => form.removeType(typeForm)}
        >
          {isRestoring && (
            <OwnOvertimeRateField
              field={(name) => form.typeField(typeForm, name)}
              typeName={typeForm.name}
              generalRate={form.typed.overtimeRate}
            />
          )}
        </OtherType>
      ))}
      <ActionButton icon="plus" label={t('actions.addShiftType')} onPress={form.addType} />
    </Card>
  );
}

// Only a type added on this form can be renamed or removed: shifts may depend on the others.
function OtherType({ typeForm, field, dayRate, isNew, onRemove, children }) {
  const { t } = useLocale();
  const name = typeForm.name.trim() || t('setup.newType');

  return (
    <View style={styles.type}>
      <View style={styles.heading}>
        <KindIcon kind={typeForm.kind} size={ICON_SIZE.medium} />
        <Text variant="bodyLarge" style={styles.name}>
          {name}
        </Text>
        {isNew && (
          <ActionButton
            mode="text"
            isDestructive
            label={t('setup.remove')}
            accessibilityLabel={`${name}: ${t('setup.remove')}`}
            onPress={onRemove}
          />
        )}
      </View>
      {isNew && <TypeNameField field={field} />}
      <RateAndHoursFields field={field} typeName={name} ratePlaceholder={dayRate} />
      <UsualRestField field={field} typeName={name} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  type: { gap: SPACE.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  name: { flex: 1, fontWeight: '500' },
});
