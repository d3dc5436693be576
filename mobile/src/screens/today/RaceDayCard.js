import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import RacePacing from '../../components/RacePacing.js';

/** Today's race, with the pacing of each leg. */
const RaceDayCard = ({ race }) => (
  <Card>
    <EmptyState
      icon="flag"
      title="Race day"
      message="The work is done. Start easier than you want to, and try nothing new."
    />
    <RacePacing race={race} />
  </Card>
);

export default RaceDayCard;
