import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';

const EMPTY_STATES_BY_DAY_TYPE = {
  rest: {
    icon: 'moon-outline',
    title: 'Rest day',
    message: 'This is when the training sinks in. Eat well, sleep well and put your feet up.',
  },
  postRace: {
    icon: 'medal-outline',
    title: 'Time to recover',
    message: 'Your race is behind you. Walk, eat and sleep, and leave training for another day.',
  },
  moved: {
    icon: 'swap-horizontal-outline',
    title: 'Moved to another day',
    message: 'This day’s training has a new date, so nothing is left to do here.',
  },
  free: {
    icon: 'cafe-outline',
    title: 'No training planned',
    message: 'Enjoy the day off. It’s part of the plan.',
  },
};

/** Says why a day has no session. Any other `dayType` has cards of its own. */
const DayOffCard = ({ dayType }) =>
  dayType in EMPTY_STATES_BY_DAY_TYPE && (
    <Card>
      <EmptyState {...EMPTY_STATES_BY_DAY_TYPE[dayType]} />
    </Card>
  );

export default DayOffCard;
