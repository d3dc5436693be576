import { useWatch } from 'react-hook-form';

import DateField from '../../components/DateField.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useToday, useTraining } from '../../store/hooks.js';

/** The `startDate` of an injury's `form`, and its `resolvedDate`, which is null while it lasts. */
const InjuryDateFields = ({ form: { control, setValue } }) => {
  const today = useToday();
  const { plan } = useTraining();
  const [startDate, resolvedDate] = useWatch({ control, name: ['startDate', 'resolvedDate'] });

  function setIsResolved(isResolved) {
    setValue('resolvedDate', isResolved ? today : null, { shouldDirty: true });
  }

  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label="Started on"
        minDate={plan.startDate}
        maxDate={today}
      />
      <ListCard>
        <SwitchRow title="It has healed" value={Boolean(resolvedDate)} onChange={setIsResolved} />
      </ListCard>
      {resolvedDate && (
        <DateField
          control={control}
          name="resolvedDate"
          label="Resolved on"
          minDate={startDate}
          maxDate={today}
        />
      )}
    </>
  );
};

export default InjuryDateFields;
