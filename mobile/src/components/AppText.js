import { Text } from 'react-native';

import { MAX_FONT_SCALES, TEXT_VARIANTS, usePalette } from '../theme/index.js';

/** Text in one of TEXT_VARIANTS. `color` is a palette key. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
