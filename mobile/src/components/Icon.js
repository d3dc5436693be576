import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../theme/index.js';

/** A decorative Ionicons glyph. `color` is a palette key. */
const Icon = ({ name, color = 'secondaryText', size = 20 }) => {
  const palette = usePalette();
  return <Ionicons name={name} color={palette[color]} size={size} aria-hidden />;
};

export default Icon;
