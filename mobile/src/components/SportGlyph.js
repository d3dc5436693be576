import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme/index.js';

const GLYPH_NAMES = {
  swim: 'pool',
  bike: 'directions-bike',
  run: 'directions-run',
  strength: 'fitness-center',
  dryland: 'accessibility-new',
};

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
  return <MaterialIcons name={GLYPH_NAMES[sport]} color={palette[color]} size={size} aria-hidden />;
};

const styles = StyleSheet.create({
  legs: { flexDirection: 'row', alignItems: 'center' },
});

export default SportGlyph;
