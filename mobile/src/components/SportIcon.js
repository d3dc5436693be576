import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '../theme/index.js';

const GLYPH_NAMES = {
  swim: 'swim',
  bike: 'bike',
  run: 'run',
  strength: 'dumbbell',
  dryland: 'arm-flex',
  brick: 'bike-fast',
};
const GLYPH_SCALE = 0.55;
const BACKGROUND_ALPHA_HEX = '22';

/** A sport's decorative icon on a round background of its colour. */
const SportIcon = ({ sport, size = 44 }) => {
  const color = usePalette()[sport];
  const backgroundColor = color + BACKGROUND_ALPHA_HEX;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]} aria-hidden>
      <MaterialCommunityIcons name={GLYPH_NAMES[sport]} color={color} size={size * GLYPH_SCALE} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

export default SportIcon;
