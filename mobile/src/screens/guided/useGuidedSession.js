import { useNavigation } from '@react-navigation/native';
import { applyGuidedAction, getGuidedStatus, listGuidedSteps } from '@tercet/engine';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useServices } from '../../store/hooks.js';
import { useStoredProgress } from './useStoredProgress.js';

const CLOCK_INTERVAL_MS = 200;

/** Runs session's stored progress. Returns the result of getGuidedStatus, and `applyAction`. */
export function useGuidedSession(session) {
  const navigation = useNavigation();
  const { keepScreenAwake, signalCountdownEnd } = useServices();
  const [progress, saveProgress] = useStoredProgress(session.id);
  const [nowMs, setNowMs] = useState(Date.now);
  const steps = useMemo(() => listGuidedSteps(session), [session]);
  const status = getGuidedStatus(steps, progress, nowMs);
  const isFinished = !status.step;

  function applyAction(action) {
    const actionMs = Date.now();
    saveProgress(applyGuidedAction(steps, progress, action, actionMs));
    setNowMs(actionMs);
  }

  const checkClock = useEffectEvent(() => {
    const clockMs = Date.now();
    const { step, remainingSec } = getGuidedStatus(steps, progress, clockMs);
    if (step !== status.step) signalCountdownEnd();
    if (step !== status.step || remainingSec !== status.remainingSec) setNowMs(clockMs);
  });
  const pauseSession = useEffectEvent(() => applyAction('pause'));

  useEffect(() => {
    const timer = setInterval(() => checkClock(), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => (isFinished ? undefined : keepScreenAwake()), [isFinished, keepScreenAwake]);
  useEffect(() => navigation.addListener('beforeRemove', () => pauseSession()), [navigation]);

  return { ...status, applyAction };
}
