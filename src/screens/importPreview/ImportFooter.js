import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { Footer } from '../../components/Footer';
import { Note } from '../../components/Note';
import { QuietText } from '../../components/QuietText';
import { useLocale } from '../../contexts/LocaleContext';
import { useImport } from './useImport';

export function ImportFooter({ preview }) {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { total, added, isRunning, wasCutShort, run } = useImport(preview);
  const counts = { added: format.number(added), total: format.number(total) };

  if (total === 0) {
    return (
      <Footer>
        <Note tone="info" text={t('importPreview.nothingNew')} />
        <ActionButton mode="contained" label={t('actions.done')} onPress={navigation.goBack} />
      </Footer>
    );
  }

  return (
    <Footer>
      {isRunning && (
        <View>
          <QuietText>{t('importPreview.progress', counts)}</QuietText>
          <View>
            <ProgressBar animatedValue={added / total} />
          </View>
        </View>
      )}
      {wasCutShort && <Note tone="warning" text={t('importPreview.cutShort', counts)} />}
      <ActionButton
        mode="contained"
        label={format.count('importPreview.confirm', wasCutShort ? total - added : total)}
        isBusy={isRunning}
        disabled={added === total}
        onPress={run}
      />
    </Footer>
  );
}
