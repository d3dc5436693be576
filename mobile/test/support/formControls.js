// Presses controls whose names repeat on one screen.
import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates } from './renderApp.js';

async function pressWithin(containerLabel, role, name) {
  fireEvent.press(within(screen.getByLabelText(containerLabel)).getByRole(role, { name }));
  await flushUpdates();
}

export function chooseOption(groupLabel, name) {
  return pressWithin(groupLabel, 'radio', name);
}

export function pressDialogButton(dialogTitle, name) {
  return pressWithin(dialogTitle, 'button', name);
}
