import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { canSwapExercises } from '../session/canSwapExercises.js';

/** Swaps or skips the current exercise. Warm-ups and stretches have no `movementId` to swap. */
const GuidedExerciseActions = ({ session, movementId, onAction }) => {
  const navigation = useNavigation();

  function openSwaps() {
    onAction('pause');
    navigation.navigate('SwapExercise', { sessionId: session.id, movementId });
  }

  return (
    <ButtonRow>
      {movementId && canSwapExercises(session) && (
        <Button variant="text" label="Swap exercise" onPress={openSwaps} />
      )}
      <Button variant="text" label="Skip exercise" onPress={() => onAction('nextExercise')} />
    </ButtonRow>
  );
};

export default GuidedExerciseActions;
