import { useNavigation } from '@react-navigation/native';
import { getSession } from '@tercet/engine';
import { useCallback } from 'react';

import Banner from '../../components/Banner.js';
import { useAppStore, useTrainingQuery } from '../../store/hooks.js';
import { selectGuidedSession, useStoredProgress } from './useStoredProgress.js';

/** Offers to continue a guided session that has no log yet. */
const GuidedResumeBanner = () => {
  const navigation = useNavigation();
  const sessionId = useAppStore((state) => selectGuidedSession(state)?.sessionId ?? null);
  const [, saveProgress] = useStoredProgress(sessionId);
  const session = useTrainingQuery(
    useCallback(
      (training, context) => sessionId && getSession(training, sessionId, context),
      [sessionId],
    ),
  );
  if (!session || session.log) return null;
  return (
    <Banner
      title="Session in progress"
      message={session.title}
      actions={[
        { label: 'Discard', onPress: () => saveProgress(null) },
        { label: 'Continue', onPress: () => navigation.navigate('Guided', { sessionId }) },
      ]}
    />
  );
};

export default GuidedResumeBanner;
