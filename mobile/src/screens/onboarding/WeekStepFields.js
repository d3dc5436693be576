import { getDefaultWeeklyHours } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import AbilityFields from '../planForm/AbilityFields.js';
import FormSection from '../planForm/FormSection.js';
import ScheduleFields from '../planForm/ScheduleFields.js';
import { createGoalSchema } from '../planForm/sectionSchemas.js';
import WeeklyHoursField from '../planForm/WeeklyHoursField.js';

const WeekStepFields = ({ control, units }) => {
  const goal = createGoalSchema(units).parse(useWatch({ control }));
  const defaultHours = getDefaultWeeklyHours(goal);
  return (
    <>
      <AppText color="secondaryText">
        First what you can do now, then when you train. Skip anything you’re unsure of.
      </AppText>
      <WeeklyHoursField
        control={control}
        hint={`All sports together. If empty, we use ${defaultHours}.`}
        placeholder={String(defaultHours)}
      />
      <AbilityFields control={control} units={units} />
      <FormSection title="When you train" hasDivider>
        <ScheduleFields control={control} />
      </FormSection>
    </>
  );
};

export default WeekStepFields;
