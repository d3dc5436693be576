import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const SLIDE_DURATION_MS = 240;
const SWIPE_ACTIVATION_DISTANCE = 8;
// A swipe closes the sheet when its distance, continued at its last velocity for
// SWIPE_PROJECTION_SEC, passes SWIPE_CLOSE_DISTANCE. Distances are in points.
const SWIPE_PROJECTION_SEC = 0.15;
const SWIPE_CLOSE_DISTANCE = 140;

function createSlideAnimation(translateY, toValue) {
  return Animated.timing(translateY, {
    toValue,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/** Slides a sheet in on mount. `closeSheet` slides it out, then calls `onClose`. */
export function useSheetAnimation(onClose) {
  const { height: windowHeight } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(windowHeight));
  const isOpeningRef = useRef(true);
  const isSwipingRef = useRef(false);

  useEffect(() => {
    createSlideAnimation(translateY, 0).start(() => {
      isOpeningRef.current = false;
    });
  }, [translateY]);

  function closeSheet() {
    createSlideAnimation(translateY, windowHeight).start(({ finished }) => {
      if (finished) onClose();
    });
  }

  // The second tap of the double tap that opened the sheet lands on its backdrop.
  function handleBackdropPress() {
    if (!isOpeningRef.current) closeSheet();
  }

  // In an iOS modal screen a gesture does not cancel presses, so a swipe that starts on a row would
  // also press it. Capturing the responder cancels the press.
  function shouldCaptureResponder() {
    return isSwipingRef.current;
  }

  function startSwipe() {
    isSwipingRef.current = true;
  }

  function endSwipe({ translationY, velocityY }, isCompleted) {
    isSwipingRef.current = false;
    const projectedDistance = translationY + velocityY * SWIPE_PROJECTION_SEC;
    if (isCompleted && projectedDistance > SWIPE_CLOSE_DISTANCE) closeSheet();
    else createSlideAnimation(translateY, 0).start();
  }

  function createSwipeGesture() {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
      .failOffsetY(-SWIPE_ACTIVATION_DISTANCE)
      .onStart(startSwipe)
      .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
      .onEnd(endSwipe);
  }

  return {
    translateY,
    closeSheet,
    handleBackdropPress,
    shouldCaptureResponder,
    createSwipeGesture,
  };
}
