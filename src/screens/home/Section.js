import { StyleSheet, View } from 'react-native';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <QuietText variant="labelLarge" role="heading">
        {title}
      </QuietText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.tiny },
});
