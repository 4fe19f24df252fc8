import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { useLocale } from '../contexts/LocaleContext';
import { Note } from './Note';
import { QuietText } from './QuietText';

// The label sits above its field, where it can wrap and leaves room for a placeholder.
export function FieldFrame({ label, hint, problem, children }) {
  const { format } = useLocale();

  return (
    <View style={styles.frame}>
      {label && (
        <QuietText aria-hidden style={styles.label}>
          {label}
        </QuietText>
      )}
      {children}
      {problem && <Note tone="error" text={format.problem(problem)} />}
      {hint && !problem && <QuietText>{hint}</QuietText>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.tiny },
  label: { fontWeight: '500' },
});
