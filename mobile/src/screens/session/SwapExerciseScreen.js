import { listExerciseSteps, listExerciseSwaps } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import ExercisePicture from '../../components/ExercisePicture.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import { useTraining } from '../../store/hooks.js';
import ExerciseInstructions from './ExerciseInstructions.js';

/** The exercises that can replace the route's `movementId` in its session. Choosing one swaps it. */
const SwapExerciseScreen = ({ navigation, route }) => {
  const { sessionId, movementId } = route.params;
  const training = useTraining();
  const { session, log } = useRouteWorkout();
  const { runCommand, errorMessage } = useCommand();
  // A sync can finish or remove the session while this screen is open.
  const steps = session && !log ? listExerciseSteps(session) : [];
  const step = steps.find((candidate) => candidate.movementId === movementId);
  const options = step ? listExerciseSwaps(training, { session, movementId }) : [];

  function swapExercise(replacementExerciseId) {
    const input = { sessionId, movementId, replacementExerciseId };
    if (runCommand('swapExercise', input)) navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title="Swap exercise" onBack={navigation.goBack} />}
      footer={errorMessage && <Banner tone="error" message={errorMessage} />}
    >
      {options.length > 0 ? (
        <AppText color="secondaryText">
          Your choice replaces {step.label} in this session and in later ones, until you undo it.
        </AppText>
      ) : (
        <EmptyState
          icon="swap-horizontal-outline"
          title="Nothing else fits"
          message="No other exercise of this kind suits your equipment and niggles. Do fewer repetitions, or leave it out."
        />
      )}
      {options.map(({ exercise, isEasier }) => (
        <Card key={exercise.id}>
          <AppText variant="label" color="secondaryText">
            {isEasier ? 'Easier variation' : 'Same movement'}
          </AppText>
          <AppText variant="title" role="heading">
            {exercise.name}
          </AppText>
          <ExercisePicture exercise={exercise} />
          <ExerciseInstructions exercise={exercise} />
          <Button
            variant="secondary"
            label="Use this"
            aria-label={`Use ${exercise.name}`}
            onPress={() => swapExercise(exercise.id)}
          />
        </Card>
      ))}
    </Screen>
  );
};

export default SwapExerciseScreen;
