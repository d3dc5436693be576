import { StyleSheet, View } from 'react-native';

import { RADII, usePalette } from '../theme/index.js';
import SportGlyph from './SportGlyph.js';

const GLYPH_SCALE = 0.55;
const BACKGROUND_ALPHA_HEX = '22';

/** A sport's decorative icon on a round background of its colour. */
const SportIcon = ({ sport, size = 44 }) => {
  const backgroundColor = usePalette()[sport] + BACKGROUND_ALPHA_HEX;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]} aria-hidden>
      <SportGlyph sport={sport} size={size * GLYPH_SCALE} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

export default SportIcon;
