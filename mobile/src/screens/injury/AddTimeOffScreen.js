import { addDays } from '@tercet/engine';

import PeriodFormScreen from '../../components/PeriodFormScreen.js';
import { useToday, useTraining } from '../../store/hooks.js';

/** Adds days without training, which may be in the past. */
const AddTimeOffScreen = () => {
  const today = useToday();
  const { plan } = useTraining();
  return (
    <PeriodFormScreen
      title="Add time off"
      description="Unwell or travelling? Sessions on these days are removed, and never made up. After a week or more, you’ll ease back in. You can add past days too."
      commandName="addTimeOff"
      defaultValues={{ startDate: today, endDate: addDays(today, 2) }}
      minDate={plan.startDate}
    />
  );
};

export default AddTimeOffScreen;
