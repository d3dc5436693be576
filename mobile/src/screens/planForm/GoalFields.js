import { RACE_DISTANCES, STANDARD_RACE_LEGS } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import ChoiceField from '../../components/ChoiceField.js';
import TextField from '../../components/TextField.js';
import { createOptions, GOAL_LABELS } from '../../utils/labels.js';
import RaceLegsCard from './RaceLegsCard.js';

const GOAL_OPTIONS = createOptions(RACE_DISTANCES, GOAL_LABELS);

const CUSTOM_LEG_FIELDS = [
  { name: 'customSwimM', label: 'Swim (m)', keyboardType: 'numbers-and-punctuation' },
  { name: 'customBikeKm', label: 'Bike (km)', keyboardType: 'decimal-pad' },
  { name: 'customRunKm', label: 'Run (km)', keyboardType: 'decimal-pad' },
];

/** The race distance, with its legs. */
const GoalFields = ({ control }) => {
  const distance = useWatch({ control, name: 'distance' });
  const standardLegs = STANDARD_RACE_LEGS[distance];
  return (
    <>
      <ChoiceField control={control} name="distance" label="Distance" options={GOAL_OPTIONS} />
      {standardLegs && <RaceLegsCard legs={standardLegs} />}
      {distance === 'fitness' && (
        <Banner
          title="No race, no end date"
          message="Swim, bike and run in rolling four-week blocks. You can add a race at any time."
        />
      )}
      {distance === 'custom' &&
        CUSTOM_LEG_FIELDS.map((field) => (
          <TextField key={field.name} control={control} {...field} />
        ))}
    </>
  );
};

export default GoalFields;
