import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useCheckedCommand } from '../../hooks/useCheckedCommand.js';

/** Undoes an applied proposal, after any warning, and shows a refusal. */
const UndoButton = ({ proposalId, label, style }) => {
  const { runCommand, confirmation, errorMessage } = useCheckedCommand();
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        variant="secondary"
        icon="arrow-undo"
        label={label}
        style={style}
        onPress={() => runCommand('undoProposal', { proposalId })}
      />
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
};

export default UndoButton;
