import { isDatePlausible } from '@tercet/engine';

import Banner from '../../components/Banner.js';
import { useToday, useTrainingQuery } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';

/** Shown while the phone's date contradicts the plan and its logs. */
const DeviceDateBanner = () => {
  const today = useToday();
  if (useTrainingQuery(isDatePlausible)) return null;
  const message = getCommandErrorMessage({ code: 'dateImplausible', details: { today } });
  return <Banner tone="warning" title="Check your phone’s date" message={message} />;
};

export default DeviceDateBanner;
