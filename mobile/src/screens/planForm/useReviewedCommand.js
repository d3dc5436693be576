import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useActions } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';

/**
 * Runs a command that the athlete may have to review first. `submitInput` passes the would-be
 * training state to createReview: null runs the command at once, and any other result is returned
 * as `review` until `confirmReview` or `cancelReview`.
 */
export function useReviewedCommand(commandName, createReview) {
  const actions = useActions();
  const [{ input, review, errorMessage, isSaved = false }, setStatus] = useState({});

  function catchRefusal(getStatus) {
    try {
      setStatus(getStatus());
    } catch (error) {
      setStatus({ errorMessage: getCommandErrorMessage(error) });
    }
  }

  function saveInput(commandInput) {
    actions[commandName](commandInput);
    return { isSaved: true };
  }

  function reviewOrSaveInput(commandInput) {
    Keyboard.dismiss();
    const newReview = createReview(actions.previewCommand(commandName, commandInput));
    return newReview ? { input: commandInput, review: newReview } : saveInput(commandInput);
  }

  return {
    review,
    errorMessage,
    isSaved,
    submitInput: (commandInput) => catchRefusal(() => reviewOrSaveInput(commandInput)),
    confirmReview: () => catchRefusal(() => saveInput(input)),
    cancelReview: () => setStatus({}),
  };
}
