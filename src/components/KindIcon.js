import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { KIND_ICONS } from '../constants/kindIcons';
import { ICON_SIZE, RADIUS } from '../constants/layout';

const DISC_SIZE = 36;

// Added to a hex colour to make a faint tint of it.
const TINT_ALPHA = '24';

export function KindIcon({ kind, size = ICON_SIZE.small }) {
  const { colors } = useTheme();
  return <Icon source={KIND_ICONS[kind]} size={size} color={colors.kinds[kind]} />;
}

export function KindDisc({ kind }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.disc, { backgroundColor: colors.kinds[kind] + TINT_ALPHA }]}>
      <KindIcon kind={kind} size={ICON_SIZE.medium} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.round,
  },
});
