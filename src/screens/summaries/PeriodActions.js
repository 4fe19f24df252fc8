import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { useExportPdf } from './useExportPdf';

export function PeriodActions({ period, title, shiftCount }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const exporting = useExportPdf(period, shiftCount);

  return (
    <View style={styles.actions}>
      <ActionButton
        label={t('payslip.title')}
        accessibilityLabel={`${t('payslip.title')}: ${title}`}
        onPress={() => navigation.navigate('PayslipCheck', { range: period })}
        style={styles.button}
      />
      <ActionButton
        label={t('summaries.exportPdf')}
        accessibilityLabel={`${t('summaries.exportPdf')}: ${title}`}
        isBusy={exporting.isRunning}
        onPress={exporting.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small, marginTop: SPACE.tiny },
  button: { flexGrow: 1 },
});
