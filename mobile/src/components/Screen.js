import { ScrollView } from 'react-native';

import { SCROLL_CONTENT_STYLE } from '../theme/index.js';
import { FieldScrollingContext, useFieldScrolling } from '../hooks/useFieldScrolling.js';
import Footer from './Footer.js';
import ScreenFrame from './ScreenFrame.js';

/**
 * A screen whose children scroll between a fixed `header` and `footer`. A new `contentKey`
 * scrolls to the top.
 */
const Screen = ({ header, footer, contentKey, contentStyle, refreshControl, children }) => {
  const { scrollViewRef, scrollToField, handleLayout } = useFieldScrolling();
  return (
    <ScreenFrame>
      {header}
      <ScrollView
        key={contentKey}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCROLL_CONTENT_STYLE, contentStyle]}
        refreshControl={refreshControl}
        onLayout={handleLayout}
      >
        <FieldScrollingContext value={scrollToField}>{children}</FieldScrollingContext>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </ScreenFrame>
  );
};

export default Screen;
