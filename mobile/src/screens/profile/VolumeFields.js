import DurationField from '../../components/DurationField.js';
import AbilityFields from '../planForm/AbilityFields.js';
import FormSection from '../planForm/FormSection.js';
import WeeklyHoursField from '../planForm/WeeklyHoursField.js';

const VolumeFields = ({ control, units }) => (
  <>
    <WeeklyHoursField
      control={control}
      hint="Where your plan is now. Fewer hours take effect next week; more arrive as fast as is safe."
    />
    <DurationField
      control={control}
      name="maxWeeklyHours"
      label="Most hours in a week"
      hint="Optional. No week goes above it."
      placeholder="No limit"
      unit="hours"
    />
    <FormSection
      title="What you can do"
      description="Your plan has built up from these. Change one and that sport starts again from it."
      hasDivider
    >
      <AbilityFields control={control} units={units} />
    </FormSection>
  </>
);

export default VolumeFields;
