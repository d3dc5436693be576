import FormSection from '../planForm/FormSection.js';
import ThresholdFields from '../planForm/ThresholdFields.js';
import PlanPreview from './PlanPreview.js';

const FinalStepFields = ({ control, units }) => (
  <>
    <PlanPreview control={control} />
    <FormSection title="Your thresholds">
      <ThresholdFields control={control} units={units} />
    </FormSection>
  </>
);

export default FinalStepFields;
