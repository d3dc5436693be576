import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { usePalette } from '../theme/index.js';

const GLYPH_NAMES = {
  swim: 'pool',
  bike: 'directions-bike',
  run: 'directions-run',
  strength: 'fitness-center',
  dryland: 'sports-gymnastics',
  brick: 'transfer-within-a-station',
};

/** A sport's decorative glyph. `color` is a palette key. */
const SportGlyph = ({ sport, size, color = sport }) => {
  const palette = usePalette();
  return <MaterialIcons name={GLYPH_NAMES[sport]} color={palette[color]} size={size} aria-hidden />;
};

export default SportGlyph;
