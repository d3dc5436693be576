import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { SPACING } from '../../theme/index.js';

const FIELD_LABELS = { setup: 'Set up', movement: 'Move', cue: 'Tip' };

/** The setup, movement and cue of `exercise`. */
const ExerciseInstructions = ({ exercise, fields = Object.keys(FIELD_LABELS) }) => (
  <View accessible style={styles.instructions}>
    {fields.map((field) => (
      <AppText key={field} color="secondaryText">
        <AppText variant="strong">{FIELD_LABELS[field]}: </AppText>
        {exercise[field]}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  instructions: { gap: SPACING.xs },
});

export default ExerciseInstructions;
