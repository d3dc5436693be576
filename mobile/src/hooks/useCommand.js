import { useState } from 'react';

import { useActions } from '../store/hooks.js';
import { getCommandErrorMessage } from '../utils/commandErrorMessages.js';

/**
 * Returns `runCommand(commandName, input)`, which tells whether the engine accepted the command,
 * and the `errorMessage` of the last command when it was refused.
 */
export function useCommand() {
  const actions = useActions();
  const [errorMessage, setErrorMessage] = useState(null);

  function runCommand(commandName, input) {
    try {
      actions[commandName](input);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(getCommandErrorMessage(error));
      return false;
    }
  }

  return { runCommand, errorMessage };
}
