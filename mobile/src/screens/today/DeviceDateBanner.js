import { isDatePlausible } from '@tercet/engine';

import Banner from '../../components/Banner.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday, useTraining, useTrainingQuery } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import { formatDate } from '../../utils/format.js';

/** Shown while the phone's date contradicts the plan and its logs, or precedes plan.startDate. */
const DeviceDateBanner = () => {
  const today = useToday();
  const { startDate } = useTraining().plan;
  const { runCommand, errorMessage } = useCommand();
  if (!useTrainingQuery(isDatePlausible)) {
    const message = getCommandErrorMessage({ code: 'dateImplausible', details: { today } });
    return <Banner tone="warning" title="Check your phone’s date" message={message} />;
  }
  if (today >= startDate) return null;
  return (
    <Banner
      tone="warning"
      title={`Your plan starts on ${formatDate(startDate)}`}
      message={
        errorMessage ??
        `Your phone says it’s ${formatDate(today)}. If that’s right, start your plan today, then check your race date in Profile.`
      }
      actions={[{ label: 'Start my plan today', onPress: () => runCommand('startPlanToday', {}) }]}
    />
  );
};

export default DeviceDateBanner;
