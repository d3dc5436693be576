import { useController } from 'react-hook-form';

import ChoiceField from '../../components/ChoiceField.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { createOptions, FEEL_LABELS } from '../../utils/labels.js';

const FEEL_OPTIONS = createOptions(Object.keys(FEEL_LABELS).map(Number), FEEL_LABELS);

/** How the workout felt, and whether it was rough. */
const FeelFields = ({ control }) => {
  const { field: roughField } = useController({ control, name: 'rough' });
  return (
    <>
      <ChoiceField control={control} name="feel" label="How did it feel?" options={FEEL_OPTIONS} />
      <ListCard>
        <SwitchRow
          title="Rough"
          detail="Drained or sore? This makes the next three days a quarter shorter."
          value={roughField.value}
          onChange={roughField.onChange}
        />
      </ListCard>
    </>
  );
};

export default FeelFields;
