import { getSportUnit, RACE_DISTANCES, STANDARD_RACE_LEGS } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import ChoiceField from '../../components/ChoiceField.js';
import TextField from '../../components/TextField.js';
import { createOptions, GOAL_LABELS, SPORT_LABELS } from '../../utils/labels.js';
import RaceLegsCard from './RaceLegsCard.js';

const GOAL_OPTIONS = createOptions(RACE_DISTANCES, GOAL_LABELS);

const CUSTOM_LEG_FIELDS = { swim: 'customSwimM', bike: 'customBikeKm', run: 'customRunKm' };

const GoalFields = ({ control, units }) => {
  const distance = useWatch({ control, name: 'distance' });
  const standardLegs = STANDARD_RACE_LEGS[distance];
  return (
    <>
      <ChoiceField control={control} name="distance" label="Distance" options={GOAL_OPTIONS} />
      {standardLegs && <RaceLegsCard legs={{ distance, ...standardLegs }} units={units} />}
      {distance === 'fitness' && (
        <Banner
          title="No race, no end date"
          message="Swim, bike and run in rolling four-week blocks. You can add a race at any time."
        />
      )}
      {distance === 'custom' &&
        Object.entries(CUSTOM_LEG_FIELDS).map(([sport, name]) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={`${SPORT_LABELS[sport]} (${getSportUnit(sport, units)})`}
            // A leg can be typed in the unit that the race publishes, as "5 km".
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        ))}
    </>
  );
};

export default GoalFields;
