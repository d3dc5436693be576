import { CommandError, listChangeWarnings } from '@tercet/engine';
import { useState } from 'react';

import { useActions, useTraining } from '../store/hooks.js';
import { getChangeWarningMessage } from '../utils/changeWarningMessages.js';
import { useCommand } from './useCommand.js';

// By the name of each command that can have warnings.
const DIALOG_TEXTS = {
  moveSession: { title: 'Move it anyway?', confirmLabel: 'Move it' },
  hardenSession: { title: 'Make it harder anyway?', confirmLabel: 'Make it harder' },
  undoAdjustment: { title: 'Move it back anyway?', confirmLabel: 'Move it back' },
  undoProposal: { title: 'Undo it anyway?', confirmLabel: 'Undo it' },
};

/**
 * useCommand for a change that can have warnings. `runCommand` runs a command with none at once,
 * and otherwise sets `confirmation`, the props of a ConfirmDialog. `onAccepted` follows its success.
 */
export function useCheckedCommand(onAccepted) {
  const actions = useActions();
  const training = useTraining();
  const { runCommand, errorMessage } = useCommand();
  const [confirmation, setConfirmation] = useState(null);

  function listWarnings(commandName, input) {
    try {
      const changedTraining = actions.previewCommand(commandName, input);
      return listChangeWarnings(training, changedTraining, actions.getContext());
    } catch (error) {
      // runCommand meets the same refusal, and sets errorMessage.
      if (error instanceof CommandError) return [];
      throw error;
    }
  }

  function applyCommand(commandName, input) {
    setConfirmation(null);
    if (runCommand(commandName, input)) onAccepted?.();
  }

  function runCheckedCommand(commandName, input) {
    const warnings = listWarnings(commandName, input);
    if (warnings.length === 0) return applyCommand(commandName, input);
    setConfirmation({
      ...DIALOG_TEXTS[commandName],
      message: warnings.map(getChangeWarningMessage).join('\n\n'),
      onConfirm: () => applyCommand(commandName, input),
      onCancel: () => setConfirmation(null),
    });
  }

  return { runCommand: runCheckedCommand, confirmation, errorMessage };
}
