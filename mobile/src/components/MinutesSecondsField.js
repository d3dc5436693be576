import { formatMinutesSeconds } from '@tercet/engine';

import { parseMinutesSeconds } from '../utils/textParsers.js';
import TextField from './TextField.js';

function formatReading(text) {
  // The schema checks the unit that may follow, such as "/km".
  const [timeText] = text.split(/[a-z/]/i);
  const { value } = parseMinutesSeconds(timeText, 'min');
  const reading = value > 0 && formatMinutesSeconds(value);
  return reading !== timeText.trim() && reading;
}

/** A TextField for m:ss. Number pads have no colon, so Android shows its text keyboard. */
const MinutesSecondsField = (textFieldProps) => (
  <TextField
    keyboardType="numbers-and-punctuation"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="m:ss"
    formatReading={formatReading}
    {...textFieldProps}
  />
);

export default MinutesSecondsField;
