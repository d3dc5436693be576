import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';

const CHANGES = [
  { type: 'easier', label: 'Easier', icon: 'trending-down', commandName: 'easeSession' },
  { type: 'shorter', label: 'Shorter', icon: 'timer-outline', commandName: 'shortenSession' },
  { type: 'harder', label: 'Harder', icon: 'trending-up', commandName: 'hardenSession' },
];

// hardenSession refuses every session of these sports.
const EXERCISE_SPORTS = ['strength', 'dryland'];

function listChanges({ sport }) {
  return CHANGES.filter(({ type }) => type !== 'harder' || !EXERCISE_SPORTS.includes(sport));
}

/** Easier, Shorter and Harder, each until it has been applied. `onPress` receives its command's name. */
const EffortButtons = ({ session, onPress }) => (
  <ButtonRow>
    {listChanges(session).map(({ type, label, icon, commandName }) => (
      <Button
        key={type}
        variant="text"
        icon={icon}
        label={label}
        disabled={session.adjustments.some((adjustment) => adjustment.type === type)}
        onPress={() => onPress(commandName)}
      />
    ))}
  </ButtonRow>
);

export default EffortButtons;
