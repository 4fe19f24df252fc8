import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { Card } from './Card';
import { FittedFigure } from './FittedFigure';
import { QuietText } from './QuietText';
import { SideBySide } from './SideBySide';

const NARROWEST_TILE = 88;
const FIGURE_SIZE = 22;

// Takes [{ label, value, tone }]. The figures share the size at which the longest fits.
export function Tiles({ figures }) {
  const longest = Math.max(...figures.map(({ value }) => value.length));

  return (
    <SideBySide minWidth={NARROWEST_TILE}>
      {figures.map((figure) => (
        <Tile key={figure.label} {...figure} length={longest} />
      ))}
    </SideBySide>
  );
}

function Tile({ label, value, tone, length }) {
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`}>
        <FittedFigure text={value} length={length} size={FIGURE_SIZE} tone={tone} />
        <QuietText style={styles.label}>{label}</QuietText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: SPACE.tiny, paddingVertical: SPACE.small },
  label: { textAlign: 'center' },
});
