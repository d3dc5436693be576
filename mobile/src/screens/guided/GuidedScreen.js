import { listExerciseSteps } from '@tercet/engine';

import Button from '../../components/Button.js';
import MessageScreen from '../../components/MessageScreen.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import GuidedSession from './GuidedSession.js';
import { useStoredProgress } from './useStoredProgress.js';

/** Guided mode for the session `sessionId`, from its stored progress. */
const GuidedScreen = ({ navigation, route }) => {
  const { session } = useRouteWorkout();
  const [progress] = useStoredProgress(route.params.sessionId);
  if (session && progress && listExerciseSteps(session).length > 0) {
    return <GuidedSession session={session} onClose={navigation.goBack} />;
  }
  return (
    <MessageScreen
      icon="calendar-clear-outline"
      title="This session has changed"
      message="Open it again from Today or Plan."
    >
      <Button label="Close" onPress={navigation.goBack} />
    </MessageScreen>
  );
};

export default GuidedScreen;
