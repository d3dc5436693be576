import { useForm } from 'react-hook-form';
import * as z from 'zod';

import AppText from '../../components/AppText.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import { useUnits } from '../../store/hooks.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import AbilityFields from '../planForm/AbilityFields.js';
import { abilitySchema } from '../planForm/sectionSchemas.js';
import WeeklyHoursField from '../planForm/WeeklyHoursField.js';

// Only a stated length lifts the limit of its sport, so no field may be null.
const lengthSchema = z.number({ error: 'Choose the nearest one.' });
const resolver = createFormResolver(
  abilitySchema.pipe(
    z.object({
      currentWeeklyHours: z.number({ error: 'Enter the hours that you train in a week.' }),
      longestSwimM: lengthSchema,
      longestRideMin: lengthSchema,
      longestRunMin: lengthSchema,
    }),
  ),
);

const DEFAULT_VALUES = {
  currentWeeklyHours: '',
  longestSwimM: null,
  longestRideMin: null,
  longestRunMin: null,
};

/** Restarts the plan from the hours and lengths of training that was done outside it. */
const RestartPlanScreen = () => {
  const units = useUnits();
  const form = useForm({ resolver, defaultValues: DEFAULT_VALUES });
  return (
    <CommandFormScreen title="Where are you now?" commandName="restartPlan" form={form}>
      <AppText color="secondaryText">
        Think of the last month. Your plan restarts from these today, and keeps its week numbers.
      </AppText>
      <WeeklyHoursField control={form.control} />
      <AbilityFields control={form.control} units={units} />
    </CommandFormScreen>
  );
};

export default RestartPlanScreen;
