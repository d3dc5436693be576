import { useState } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetAnimation } from '../hooks/useSheetAnimation.js';
import { RADII, SCROLL_CONTENT_STYLE, SPACING, useStyles } from '../theme/index.js';
import Footer from './Footer.js';
import IconButton from './IconButton.js';

/**
 * A sheet whose children scroll between `header` and `footer`. It slides away and calls `onClose`
 * after Close, a tap on the backdrop, or a swipe down from the header or the top of the content.
 */
const BottomSheet = ({ header, footer, onClose, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {
    translateY,
    closeSheet,
    handleBackdropPress,
    shouldCaptureResponder,
    createSwipeGesture,
  } = useSheetAnimation(onClose);
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);

  const scrollGesture = Gesture.Native();
  const headerGesture = createSwipeGesture().withTestId('sheetHeaderSwipe');
  const contentGesture = createSwipeGesture()
    .enabled(isScrolledToTop)
    .simultaneousWithExternalGesture(scrollGesture)
    .withTestId('sheetContentSwipe');

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
      <Pressable
        testID="sheetBackdrop"
        aria-hidden
        style={styles.backdrop}
        onPress={handleBackdropPress}
      />
      <Animated.View
        role="dialog"
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        onAccessibilityEscape={closeSheet}
        onMoveShouldSetResponderCapture={shouldCaptureResponder}
      >
        <GestureDetector gesture={headerGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.title}>{header}</View>
              <IconButton icon="close" label="Close" onPress={closeSheet} />
            </View>
          </View>
        </GestureDetector>
        <GestureDetector gesture={contentGesture}>
          <View collapsable={false} style={styles.content}>
            <GestureDetector gesture={scrollGesture}>
              <ScrollView
                bounces={false}
                overScrollMode="never"
                contentContainerStyle={SCROLL_CONTENT_STYLE}
                scrollEventThrottle={16}
                onScroll={(event) => setIsScrolledToTop(event.nativeEvent.contentOffset.y <= 0)}
              >
                {children}
              </ScrollView>
            </GestureDetector>
          </View>
        </GestureDetector>
        {footer && <Footer>{footer}</Footer>}
      </Animated.View>
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
    sheet: {
      flexShrink: 1,
      backgroundColor: palette.background,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: SPACING.sm,
      backgroundColor: palette.controlBorder,
      borderRadius: RADII.pill,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
      paddingVertical: SPACING.sm,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    title: { flex: 1 },
    content: { flexShrink: 1 },
  });

export default BottomSheet;
