import { TRIATHLON_SPORTS } from '@tercet/engine';

import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import RacePacing from '../../components/RacePacing.js';

/** The pacing of each leg of `race`, until the day's `logs` include all three. */
const RaceDayCard = ({ race, logs }) => {
  const isFinished = TRIATHLON_SPORTS.every((sport) => logs.some((log) => log.sport === sport));
  if (isFinished) {
    return (
      <Card>
        <EmptyState
          icon="medal-outline"
          title="You did it"
          message="Swim, bike and run are done. Eat, drink and enjoy it: your plan turns to recovery now."
        />
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="flag"
        title="Race day"
        message="The work is done. Start easier than you want to, and try nothing new."
      />
      <RacePacing race={race} />
    </Card>
  );
};

export default RaceDayCard;
