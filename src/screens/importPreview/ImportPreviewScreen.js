import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Figure } from '../../components/Figure';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';
import { ImportFooter } from './ImportFooter';
import { ImportSummary } from './ImportSummary';

export function ImportPreviewScreen({ route }) {
  const { fileName, preview } = route.params;

  return (
    <>
      <FlatList
        data={preview.invalidRows}
        keyExtractor={(row) => String(row.line)}
        renderItem={({ item }) => <InvalidRow {...item} />}
        ListHeaderComponent={<ImportSummary fileName={fileName} preview={preview} />}
      />
      <ImportFooter preview={preview} />
    </>
  );
}

function InvalidRow({ line, column, problem }) {
  const { format } = useLocale();

  return (
    <View accessible style={styles.row}>
      <Figure tone="error">{format.placeInFile({ line, column })}</Figure>
      <Text variant="bodyMedium">{format.problem(problem)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.medium },
});
