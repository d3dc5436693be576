import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import ConfirmDialog from '../../src/components/ConfirmDialog.js';

function renderDialog(onCancel) {
  render(<ConfirmDialog title="Delete?" confirmLabel="Delete" onCancel={onCancel} />);
}

test('opening dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderDialog();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the platform’s back action cancels', () => {
  const onCancel = jest.fn();
  renderDialog(onCancel);
  const eventName = Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' });
  fireEvent(screen.getByText('Delete?'), eventName);
  expect(onCancel).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('no Modal is presented, which would block the dismissal of a modal screen', () => {
    renderDialog();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
}
