import { addDays } from '@tercet/engine';

import { useActions, useAppStore, useToday } from '../../store/hooks.js';

/** Returns `{ sessionId, date, progress }` if it was saved today or yesterday, and otherwise null. */
export function selectGuidedSession({ settings: { guidedSession }, today }) {
  return guidedSession?.date >= addDays(today, -1) ? guidedSession : null;
}

/** Returns `[progress, saveProgress]` for sessionId. The phone keeps one session's progress. */
export function useStoredProgress(sessionId) {
  const { updateSettings } = useActions();
  const date = useToday();
  const guidedSession = useAppStore(selectGuidedSession);
  return [
    guidedSession?.sessionId === sessionId ? guidedSession.progress : null,
    (progress) => updateSettings({ guidedSession: progress && { sessionId, date, progress } }),
  ];
}
