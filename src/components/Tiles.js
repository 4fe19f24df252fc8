import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { Card } from './Card';
import { FittedFigure } from './FittedFigure';
import { QuietText } from './QuietText';
import { SideBySide } from './SideBySide';

const NARROWEST_TILE = 88;
const FIGURE_SIZE = 22;

export function Tiles({ children }) {
  return <SideBySide minWidth={NARROWEST_TILE}>{children}</SideBySide>;
}

export function Tile({ label, value, tone }) {
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`}>
        <FittedFigure text={value} size={FIGURE_SIZE} tone={tone} />
        <QuietText style={styles.label}>{label}</QuietText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: SPACE.tiny, paddingVertical: SPACE.small },
  label: { textAlign: 'center' },
});
