import { fireEvent, render, screen } from '@testing-library/react-native';

import Touchable from '../../src/components/Touchable.js';

let timeStamp = 0;

function tapControl(name, { delayMs = 1000, pageY = 700 } = {}) {
  timeStamp += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp,
    nativeEvent: { pageX: 200, pageY },
  });
}

function renderControls(props) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" onPress={onPress} {...props} />
      <Touchable aria-label="Second" onPress={onPress} {...props} />
    </>,
  );
  return onPress;
}

test.each([
  ['the same control after 150 ms', 1, 'First', { delayMs: 150 }],
  ['another control at the same position after 150 ms', 1, 'Second', { delayMs: 150 }],
  ['a control 44 points away after 150 ms', 2, 'Second', { delayMs: 150, pageY: 744 }],
  ['the same control after 400 ms', 2, 'First', { delayMs: 400 }],
])('a second tap on %s makes %i onPress call(s)', (_description, expectedCallCount, name, tap) => {
  const onPress = renderControls();

  tapControl('First');
  tapControl(name, tap);

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('a control with isRepeatable calls onPress for both taps of a double tap', () => {
  const onPress = renderControls({ isRepeatable: true });

  tapControl('First');
  tapControl('First', { delayMs: 150 });

  expect(onPress).toHaveBeenCalledTimes(2);
});
