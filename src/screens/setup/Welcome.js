import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import logo from '../../../assets/logo.png';
import { QuietText } from '../../components/QuietText';
import { SPACE } from '../../constants/layout';
import { useLocale } from '../../contexts/LocaleContext';

const LOGO_SIZE = 64;

export function Welcome() {
  const { t } = useLocale();

  return (
    <View style={styles.welcome}>
      <Image source={logo} style={styles.logo} />
      <Text variant="headlineSmall" role="heading">
        {t('appName')}
      </Text>
      <QuietText variant="bodyLarge" style={styles.purpose}>
        {t('setup.purpose')}
      </QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.tiny, paddingTop: SPACE.large },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  purpose: { textAlign: 'center' },
});
