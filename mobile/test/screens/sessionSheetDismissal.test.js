import { createTestState, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, pressControl } from '../support/renderApp.js';
import { findSession, renderSessionSheet } from '../support/sessionFixtures.js';

const ANIMATION_DURATION_MS = 300;

const training = createTestState();
const session = findSession(training, { date: START_DATE });

function finishAnimation() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

async function swipeDown(gestureTestId, endEvent) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, velocityY: 0, ...endEvent },
  ];
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await finishAnimation();
}

async function scrollContent(offsetY) {
  fireEvent.scroll(screen.getByText('Steps'), { nativeEvent: { contentOffset: { y: offsetY } } });
  await flushUpdates();
}

function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheetBackdrop', { includeHiddenElements: true }));
}

function isSheetOpen() {
  return screen.queryByText('Mark done', { includeHiddenElements: true }) !== null;
}

function getSheet() {
  return screen.UNSAFE_getAllByProps({ role: 'dialog' }).at(-1);
}

function isResponderCaptured() {
  return getSheet().props.onMoveShouldSetResponderCapture();
}

beforeEach(async () => {
  await renderSessionSheet(training, session);
  expect(isSheetOpen()).toBe(true);
});

test('Close dismisses the sheet', async () => {
  await pressControl('Close');
  await finishAnimation();
  expect(isSheetOpen()).toBe(false);
});

test('the escape gesture of a screen reader dismisses the sheet', async () => {
  fireEvent(getSheet(), 'accessibilityEscape');
  await finishAnimation();
  expect(isSheetOpen()).toBe(false);
});

test('translateY follows the translationY of a swipe', () => {
  act(() => getByGestureTestId('sheetHeaderSwipe').handlers.onUpdate({ translationY: 60 }));
  const [animatedSheet] = screen.UNSAFE_getAllByProps({ role: 'dialog' });
  const [{ translateY }] = StyleSheet.flatten(animatedSheet.props.style).transform;
  expect(translateY.toJSON()).toBe(60);
});

test('a press on the backdrop dismisses the sheet', async () => {
  pressBackdrop();
  await finishAnimation();
  expect(isSheetOpen()).toBe(false);
});

test('a press on the backdrop is ignored while a sheet slides in', async () => {
  fireEvent.press(screen.getByText('Swap day'));
  pressBackdrop();
  await finishAnimation();
  expect(screen.getByText('Move it to which day?')).toBeOnTheScreen();
});

test.each(['sheetHeaderSwipe', 'sheetContentSwipe'])(
  'a long %s dismisses the sheet',
  async (gestureTestId) => {
    await swipeDown(gestureTestId, { translationY: 200 });
    expect(isSheetOpen()).toBe(false);
  },
);

test('a short, fast swipe dismisses the sheet', async () => {
  await swipeDown('sheetHeaderSwipe', { translationY: 40, velocityY: 1200 });
  expect(isSheetOpen()).toBe(false);
});

test('a short, slow swipe leaves the sheet open', async () => {
  await swipeDown('sheetHeaderSwipe', { translationY: 40 });
  expect(isSheetOpen()).toBe(true);
});

test('the sheet captures the responder during a swipe', () => {
  // fireGestureHandler always ends the gesture.
  getByGestureTestId('sheetContentSwipe').handlers.onStart();
  expect(isResponderCaptured()).toBe(true);
});

test('the sheet does not capture the responder after a swipe', async () => {
  await swipeDown('sheetContentSwipe', { translationY: 40 });
  expect(isResponderCaptured()).toBe(false);
});

test('a cancelled swipe leaves the sheet open', async () => {
  await swipeDown('sheetHeaderSwipe', { translationY: 200, state: State.CANCELLED });
  expect(isSheetOpen()).toBe(true);
});

test('a swipe on scrolled content leaves the sheet open', async () => {
  await scrollContent(120);
  await swipeDown('sheetContentSwipe', { translationY: 200 });
  expect(isSheetOpen()).toBe(true);
});

test('a swipe on the header dismisses a scrolled sheet', async () => {
  await scrollContent(120);
  await swipeDown('sheetHeaderSwipe', { translationY: 200 });
  expect(isSheetOpen()).toBe(false);
});

if (Platform.OS === 'android') {
  async function pressBackButton() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await flushUpdates();
  }

  test('the back button dismisses the sheet', async () => {
    await pressBackButton();
    expect(isSheetOpen()).toBe(false);
  });

  test('the back button returns from Swap day to the session', async () => {
    await pressControl('Swap day');
    await pressBackButton();
    expect(isSheetOpen()).toBe(true);
  });
}
