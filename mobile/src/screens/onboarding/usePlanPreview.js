import { CommandError, getPlanWarnings, listWeekVolumes } from '@tercet/engine';
import maxBy from 'lodash/maxBy.js';
import { useMemo } from 'react';

import { useActions, useToday } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';

/**
 * Returns `{ weeks, peakWeek, warnings }` of the plan that createTrainingState builds from input, or
 * `{ errorMessage }` when it refuses. The plan is built again only when input's content changes.
 */
export function usePlanPreview(input) {
  const { previewCommand } = useActions();
  const today = useToday();
  const inputJson = JSON.stringify(input);
  return useMemo(() => {
    try {
      const training = previewCommand('createTrainingState', JSON.parse(inputJson));
      const weeks = listWeekVolumes(training, { today });
      const warnings = getPlanWarnings(training, { today });
      return { weeks, peakWeek: maxBy(weeks, 'durationMin'), warnings };
    } catch (error) {
      if (error instanceof CommandError) return { errorMessage: getCommandErrorMessage(error) };
      throw error;
    }
  }, [previewCommand, inputJson, today]);
}
