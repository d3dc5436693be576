import ChoiceField from '../../components/ChoiceField.js';
import { ABILITIES, formatAbility } from './abilityTexts.js';

/** A row of chips for each of longestSwimM, longestRideMin and longestRunMin. No chip is null. */
const AbilityFields = ({ control, units }) =>
  ABILITIES.map(({ name, sport, label, values }) => (
    <ChoiceField
      key={name}
      control={control}
      name={name}
      label={label}
      options={values.map((value) => ({ value, label: formatAbility(value, sport, units) }))}
      columnCount={values.length}
      isClearable
    />
  ));

export default AbilityFields;
