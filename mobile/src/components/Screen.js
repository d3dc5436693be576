import { ScrollView } from 'react-native';

import { SCROLL_CONTENT_STYLE } from '../theme/index.js';
import Footer from './Footer.js';
import ScreenFrame from './ScreenFrame.js';

/** A screen whose children scroll between a fixed `header` and `footer`. */
const Screen = ({ header, footer, contentStyle, ...scrollViewProps }) => (
  <ScreenFrame>
    {header}
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCROLL_CONTENT_STYLE, contentStyle]}
      {...scrollViewProps}
    />
    {footer && <Footer>{footer}</Footer>}
  </ScreenFrame>
);

export default Screen;
