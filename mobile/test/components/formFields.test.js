import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';

import Button from '../../src/components/Button.js';
import ChoiceField from '../../src/components/ChoiceField.js';
import Screen from '../../src/components/Screen.js';
import TextField from '../../src/components/TextField.js';

const FIELD_OFFSET_Y = 500;
// The field stops 12 points below the header.
const EXPECTED_SCROLL_POSITION = { y: 488 };

const TestForm = () => {
  const { control, handleSubmit } = useForm({ defaultValues: { duration: '', sport: null } });
  return (
    <Screen footer={<Button label="Save" onPress={handleSubmit(() => {})} />}>
      <TextField control={control} name="duration" label="Duration" keyboardType="number-pad" />
      <ChoiceField
        control={control}
        name="sport"
        label="Sport"
        options={[{ value: 'run', label: 'Run' }]}
        rules={{ required: 'Choose a sport.' }}
      />
    </Screen>
  );
};

async function sendEvent(element, eventName, event) {
  fireEvent(element, eventName, event);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function setViewportHeight(height) {
  return sendEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

async function focusInput(viewportHeight) {
  await setViewportHeight(viewportHeight);
  await sendEvent(screen.getByLabelText('Duration'), 'focus');
  ScrollView.prototype.scrollTo.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_OFFSET_Y),
  );
  render(<TestForm />);
});

afterEach(() => jest.useRealTimers());

test('a failed submit scrolls to the invalid field', async () => {
  await sendEvent(screen.getByText('Save'), 'press');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(EXPECTED_SCROLL_POSITION);
});

test('an opening keyboard scrolls to the focused field', async () => {
  await focusInput(500);
  await setViewportHeight(200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(EXPECTED_SCROLL_POSITION);
});

test('a closing keyboard does not scroll', async () => {
  await focusInput(200);
  await setViewportHeight(500);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('a number pad has a Done key', () => {
  expect(screen.getByLabelText('Duration')).toHaveProp('returnKeyType', 'done');
});

if (Platform.OS === 'ios') {
  test('VoiceOver announces an error message', async () => {
    await sendEvent(screen.getByText('Save'), 'press');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Choose a sport.',
      { queue: true },
    );
  });
}
