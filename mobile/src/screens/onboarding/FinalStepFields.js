import FormSection from '../planForm/FormSection.js';
import ThresholdFields from '../planForm/ThresholdFields.js';
import PlanPreview from './PlanPreview.js';

/** The plan that the answers give, and the optional thresholds. */
const FinalStepFields = ({ control, units }) => (
  <>
    <PlanPreview control={control} />
    <FormSection title="Your thresholds">
      <ThresholdFields control={control} units={units} />
    </FormSection>
  </>
);

export default FinalStepFields;
