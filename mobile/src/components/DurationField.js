import { formatDuration } from '@tercet/engine';

import { parseDuration } from '../utils/textParsers.js';
import TextField from './TextField.js';

/** A TextField for a duration in `unit`, 'min' or 'hours'. Number pads have no colon. */
const DurationField = ({ unit, ...textFieldProps }) => {
  function formatReading(text) {
    const { value } = parseDuration(text, unit);
    const isPlainInteger = /^\d+$/.test(text.trim());
    return value > 0 && !isPlainInteger && formatDuration(unit === 'hours' ? value * 60 : value);
  }

  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      formatReading={formatReading}
      {...textFieldProps}
    />
  );
};

export default DurationField;
