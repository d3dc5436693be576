import { Text } from 'react-native';

import { TEXT_VARIANTS, usePalette } from '../theme/index.js';

const MAX_FONT_SCALE = 2;

/** Text in one of TEXT_VARIANTS. `color` is a palette key. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
