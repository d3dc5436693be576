import TextField from './TextField.js';

/** A TextField for m:ss. Number pads have no colon, so Android shows its text keyboard. */
const MinutesSecondsField = (textFieldProps) => (
  <TextField
    keyboardType="numbers-and-punctuation"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="m:ss"
    {...textFieldProps}
  />
);

export default MinutesSecondsField;
