import { getDefaultWeeklyHours } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import AbilityFields from '../planForm/AbilityFields.js';
import FormSection from '../planForm/FormSection.js';
import ScheduleFields from '../planForm/ScheduleFields.js';
import { goalSchema } from '../planForm/sectionSchemas.js';
import WeeklyHoursField from '../planForm/WeeklyHoursField.js';

/** The hours and session lengths that a new plan starts from, and the weekly schedule. */
const WeekStepFields = ({ control }) => {
  const defaultHours = getDefaultWeeklyHours(goalSchema.parse(useWatch({ control })));
  return (
    <>
      <FormSection
        title="What you can do now"
        description="Your plan starts from here. Skip any you’re unsure of."
      >
        <WeeklyHoursField
          control={control}
          hint={`All sports together. If empty, we use ${defaultHours}.`}
          placeholder={String(defaultHours)}
        />
        <AbilityFields control={control} />
      </FormSection>
      <FormSection title="When you train" hasDivider>
        <ScheduleFields control={control} />
      </FormSection>
    </>
  );
};

export default WeekStepFields;
