import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';

const CHANGES = [
  { type: 'easier', label: 'Easier', icon: 'trending-down', commandName: 'easeSession' },
  { type: 'shorter', label: 'Shorter', icon: 'timer-outline', commandName: 'shortenSession' },
  { type: 'harder', label: 'Harder', icon: 'trending-up', commandName: 'hardenSession' },
];

/** Easier, Shorter and Harder, each until it has been applied. `onPress` receives its command's name. */
const EffortButtons = ({ session, onPress }) => (
  <ButtonRow>
    {CHANGES.map(({ type, label, icon, commandName }) => (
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
