import { useController } from 'react-hook-form';

import Button from '../../components/Button.js';
import ChoiceField from '../../components/ChoiceField.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { createOptions, FEEL_LABELS } from '../../utils/labels.js';

const FEEL_OPTIONS = createOptions(Object.keys(FEEL_LABELS).map(Number), FEEL_LABELS);

/** The fields `feel` and `rough`. */
const FeelFields = ({ control }) => {
  const { field: feelField } = useController({ control, name: 'feel' });
  const { field: roughField } = useController({ control, name: 'rough' });
  return (
    <>
      <ChoiceField
        control={control}
        name="feel"
        label="How did it feel?"
        options={FEEL_OPTIONS}
        isClearable
      />
      {feelField.value !== null && (
        <Button variant="text" label="Clear rating" onPress={() => feelField.onChange(null)} />
      )}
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
