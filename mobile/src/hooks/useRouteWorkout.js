import { useRoute } from '@react-navigation/native';
import { getLog, getSession } from '@tercet/engine';
import { useMemo } from 'react';

import { useToday, useTraining } from '../store/hooks.js';

/** Returns the `session` and resolved `log` of the route's sessionId or logId. Either can be absent. */
export function useRouteWorkout() {
  const training = useTraining();
  const today = useToday();
  const { sessionId, logId } = useRoute().params;
  return useMemo(() => {
    const session = sessionId && getSession(training, sessionId, { today });
    return { session, log: logId ? getLog(training, logId) : session?.log };
  }, [training, today, sessionId, logId]);
}
