import { getEditEffect, getPlanWarnings } from '@tercet/engine';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useActions, useServices, useTraining } from '../../store/hooks.js';
import { reportUnexpectedError } from '../../store/reportUnexpectedError.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';

/**
 * Runs the command commandName. `submitInput` saves an edit that leaves the plan unchanged. For any
 * other it sets `review`, getEditEffect's result with the new `race` and `warnings`, until
 * `confirmReview` or `cancelReview`.
 */
export function useReviewedEdit(commandName) {
  const actions = useActions();
  const services = useServices();
  const training = useTraining();
  const [{ input, review, errorMessage, isSaved = false }, setStatus] = useState({});

  function catchRefusal(getStatus) {
    try {
      setStatus(getStatus());
    } catch (error) {
      setStatus({ errorMessage: getCommandErrorMessage(error) });
    }
  }

  function createReview(editedTraining) {
    const context = actions.getContext();
    try {
      const warnings = getPlanWarnings(editedTraining, context);
      return {
        ...getEditEffect(training, editedTraining, context),
        race: editedTraining.race,
        warnings,
      };
    } catch (error) {
      // The store reports the errors of commands, but not those of queries.
      reportUnexpectedError(services, error);
      throw error;
    }
  }

  function saveInput(commandInput) {
    actions[commandName](commandInput);
    return { isSaved: true };
  }

  function reviewOrSaveInput(commandInput) {
    Keyboard.dismiss();
    const editedTraining = actions.previewCommand(commandName, commandInput);
    if (editedTraining.plan === training.plan) return saveInput(commandInput);
    return { input: commandInput, review: createReview(editedTraining) };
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
