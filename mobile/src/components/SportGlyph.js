import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '../theme/index.js';

const GLYPH_NAMES = {
  swim: 'swim',
  bike: 'bike',
  run: 'run',
  strength: 'dumbbell',
  dryland: 'arm-flex',
  brick: 'bike-fast',
};

/** A sport's decorative glyph. `color` is a palette key. */
const SportGlyph = ({ sport, size, color = sport }) => {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      name={GLYPH_NAMES[sport]}
      color={palette[color]}
      size={size}
      aria-hidden
    />
  );
};

export default SportGlyph;
