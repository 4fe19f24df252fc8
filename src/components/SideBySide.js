import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../constants/layout';

const NARROWEST_FIELD = 120;

// Lays its children out in equal columns, and stacks them when large text leaves too little room.
export function SideBySide({ minWidth = NARROWEST_FIELD, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  column: { flexGrow: 1, flexShrink: 1 },
});
