import { useWatch } from 'react-hook-form';

import { addDistanceUnit, addPaceUnit } from '../../utils/textParsers.js';
import FormSection from '../planForm/FormSection.js';
import GoalFields from '../planForm/GoalFields.js';
import UnitFields from '../planForm/UnitFields.js';

// By setting: the text fields in its unit, each with the function that writes a unit into the text.
const UNIT_WRITERS = {
  distanceUnit: {
    customBikeKm: addDistanceUnit,
    customRunKm: addDistanceUnit,
    runThresholdSecPerKm: addPaceUnit,
  },
  poolUnit: { customSwimM: addDistanceUnit, cssSecPer100m: addPaceUnit },
};

/** The goal and the units. Text typed before a unit changes keeps its unit: "40" becomes "40 km". */
const GoalStepFields = ({ control, units, setValue }) => {
  const values = useWatch({ control });

  function keepTypedUnits(settingName, newUnit) {
    const typedUnit = units[settingName];
    if (newUnit === typedUnit) return;
    for (const [name, addUnit] of Object.entries(UNIT_WRITERS[settingName])) {
      setValue(name, addUnit(values[name], typedUnit));
    }
  }

  return (
    <>
      <GoalFields control={control} units={units} />
      <FormSection title="Your units" hasDivider>
        <UnitFields control={control} onUnitChange={keepTypedUnits} />
      </FormSection>
    </>
  );
};

export default GoalStepFields;
