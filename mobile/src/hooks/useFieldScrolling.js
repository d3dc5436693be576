import { createContext, useRef } from 'react';

import { SPACING } from '../theme/index.js';

/** Provides `scrollToField(fieldRef)` of the enclosing Screen. */
export const FieldScrollingContext = createContext(null);

/**
 * Scrolls a form field to the top of a ScrollView, so that its label, control and error message are
 * all visible. It scrolls there again when the keyboard shrinks the ScrollView.
 */
export function useFieldScrolling() {
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const repeatScrollRef = useRef(null);

  function scrollToField(fieldRef) {
    repeatScrollRef.current = () => scrollToField(fieldRef);
    // The next frame includes an error message that the same event added.
    requestAnimationFrame(() => {
      const scrollView = scrollViewRef.current;
      fieldRef.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
        scrollView.scrollTo({ y: y - SPACING.md }),
      );
    });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < viewportHeightRef.current) repeatScrollRef.current?.();
    viewportHeightRef.current = layout.height;
  }

  return { scrollViewRef, scrollToField, handleLayout };
}
