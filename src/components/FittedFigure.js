import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure } from './Figure';

const CHARACTER_WIDTH_EM = 0.62;
const LINE_HEIGHT_EM = 1.2;

// A large figure that shrinks to stay on one line, since an amount must never be cut or wrapped.
export function FittedFigure({ text, length = text.length, size, tone, style }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const sizeThatFits = width / (length * CHARACTER_WIDTH_EM * fontScale);
  const fontSize = width > 0 ? Math.min(size, sizeThatFits) : size;

  return (
    <View style={styles.box} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Figure
        tone={tone}
        style={[styles.text, { fontSize, lineHeight: size * LINE_HEIGHT_EM }, style]}
      >
        {text}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch' },
  text: { textAlign: 'center' },
});
