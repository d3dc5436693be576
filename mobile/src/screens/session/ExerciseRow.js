import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ExercisePicture from '../../components/ExercisePicture.js';
import { SPACING } from '../../theme/index.js';
import ExerciseInstructions from './ExerciseInstructions.js';

/**
 * One exercise row of describeSteps. With `onSwap`, a main or core exercise offers Swap, and with
 * `onUndoSwap` also Undo.
 */
const ExerciseRow = ({
  step: { label, sport, text, targetText, exercise, movementId },
  onSwap,
  onUndoSwap,
}) => (
  <View style={styles.row}>
    <View style={styles.heading}>
      <View accessible style={styles.summary}>
        <AppText variant="title">{label}</AppText>
        <AppText>{text}</AppText>
        <AppText variant="strong" color={sport === 'dryland' ? sport : 'strength'}>
          {targetText}
        </AppText>
      </View>
      {onUndoSwap && (
        <Button
          variant="text"
          label="Undo"
          aria-label={`Undo the swap for ${label}`}
          onPress={onUndoSwap}
        />
      )}
      {onSwap && movementId && (
        <Button
          variant="text"
          label="Swap"
          aria-label={`Swap ${label}`}
          onPress={() => onSwap(movementId)}
        />
      )}
    </View>
    {exercise && <ExercisePicture exercise={exercise} />}
    {exercise && <ExerciseInstructions exercise={exercise} />}
  </View>
);

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  summary: { flex: 1, gap: SPACING.xs / 2 },
});

export default ExerciseRow;
