import { TRIATHLON_SPORTS } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import RadioListField from '../../components/RadioListField.js';
import SportIcon from '../../components/SportIcon.js';
import { SPORT_LABELS } from '../../utils/labels.js';

const SPORT_OPTIONS = TRIATHLON_SPORTS.map((sport) => ({
  value: sport,
  label: SPORT_LABELS[sport],
  leading: <SportIcon sport={sport} />,
}));

/** The field `limiter`: the athlete's weakest sport. */
const LimiterFields = ({ control }) => (
  <>
    <AppText color="secondaryText">
      Which sport holds you back most? With six or more sessions a week, it gets an extra one.
    </AppText>
    <RadioListField control={control} name="limiter" label="Limiter" options={SPORT_OPTIONS} />
  </>
);

export default LimiterFields;
