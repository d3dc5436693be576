import { useNavigation } from '@react-navigation/native';
import { isFullyGuided, listGuidedSteps, startGuidedProgress } from '@tercet/engine';

import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import { useStoredProgress } from './useStoredProgress.js';

/** Starts or continues guided mode for `session`, if it has exercises. */
const GuidedStartButtons = ({ session }) => {
  const navigation = useNavigation();
  const [progress, saveProgress] = useStoredProgress(session.id);
  const steps = listGuidedSteps(session);
  if (steps.length === 0) return null;

  const openGuidedMode = () => navigation.navigate('Guided', { sessionId: session.id });

  function startGuidedMode() {
    saveProgress(startGuidedProgress(steps, Date.now()));
    openGuidedMode();
  }

  const variant = isFullyGuided(session) ? 'primary' : 'secondary';
  if (!progress) {
    const label = isFullyGuided(session) ? 'Start' : 'Start the exercises';
    return <Button variant={variant} icon="play" label={label} onPress={startGuidedMode} />;
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label="Start again" onPress={startGuidedMode} />
      <Button variant={variant} icon="play" label="Continue" onPress={openGuidedMode} />
    </ButtonRow>
  );
};

export default GuidedStartButtons;
