import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/index.js';
import SportIcons from '../theme/SportIcons.js';

const BRICK_LEG_SCALE = 0.72;

/** A sport's decorative glyph; a brick shows both its legs. `color` is a palette key. */
const SportGlyph = ({ sport, size, color = sport }) => {
  const palette = usePalette();
  if (sport === 'brick') {
    return (
      <View style={styles.legs}>
        <SportGlyph sport="bike" size={size * BRICK_LEG_SCALE} color={color} />
        <SportGlyph sport="run" size={size * BRICK_LEG_SCALE} color={color} />
      </View>
    );
  }
  return <SportIcons name={sport} color={palette[color]} size={size} aria-hidden />;
};

const styles = StyleSheet.create({
  legs: { flexDirection: 'row', alignItems: 'center' },
});

export default SportGlyph;
