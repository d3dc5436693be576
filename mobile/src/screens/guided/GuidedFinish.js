import { useNavigation } from '@react-navigation/native';
import { formatDuration, getLogDateRange, isFullyGuided } from '@tercet/engine';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useToday, useTraining } from '../../store/hooks.js';

const TITLE = 'That’s the last one';
const RATING_PROMPT = 'Rate how they felt, so that the next ones suit you.';

/** The end of guided mode, with `elapsedMin` and a button to log `session`. */
const GuidedFinish = ({ session, elapsedMin, onBack }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { fromDate } = getLogDateRange(useTraining(), session.id, { today });
  const logParams = {
    sessionId: session.id,
    isOtherDay: session.date !== today,
    // The swim, ride or run before a strength block was not timed here.
    measuredDurationMin: isFullyGuided(session) ? elapsedMin : undefined,
  };
  const durationText = `Your exercises took ${formatDuration(elapsedMin)}.`;
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon="checkmark-done"
      title={TITLE}
      message={isFullyGuided(session) ? `${durationText} ${RATING_PROMPT}` : durationText}
    >
      {fromDate <= today ? (
        <Button label="Mark done" onPress={() => navigation.replace('Log', logParams)} />
      ) : (
        <Banner message="This session is too far ahead in your plan to mark done today." />
      )}
      <Button variant="text" label="Previous step" onPress={onBack} />
    </EmptyState>
  );
};

export default GuidedFinish;
