import { useState } from 'react';

import BottomSheet from '../../components/BottomSheet.js';
import EmptyState from '../../components/EmptyState.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import LoggedSheet from './LoggedSheet.js';
import MoveDateSheet from './MoveDateSheet.js';
import PlannedSheet from './PlannedSheet.js';

/** The sheet of the session `sessionId`, or of the unplanned log `logId`. */
const SessionScreen = ({ navigation }) => {
  const { session, log } = useRouteWorkout();
  const [isMoving, setIsMoving] = useState(false);

  if (log) return <LoggedSheet log={log} session={session} onClose={navigation.goBack} />;
  if (!session) {
    return (
      <BottomSheet onClose={navigation.goBack}>
        <EmptyState
          icon="calendar-clear-outline"
          title="No longer in your plan"
          message="This workout was deleted, or your plan has changed."
        />
      </BottomSheet>
    );
  }
  if (isMoving) return <MoveDateSheet session={session} onClose={() => setIsMoving(false)} />;
  return (
    <PlannedSheet session={session} onMove={() => setIsMoving(true)} onClose={navigation.goBack} />
  );
};

export default SessionScreen;
