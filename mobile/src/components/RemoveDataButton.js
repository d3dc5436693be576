import { useActions } from '../store/hooks.js';
import RequestButton from './RequestButton.js';

/** Removes the data of `account` from this phone, after a confirmation. It needs no server. */
const RemoveDataButton = ({ account }) => {
  const { removeLocalData } = useActions();
  return (
    <RequestButton
      variant="danger"
      label="Remove from this phone"
      title="Remove from this phone?"
      message={`This removes the training of ${account.email} from this phone. Changes that haven’t synced, and Tercet’s copy of your health app’s workouts, are lost. It doesn’t delete the account.`}
      confirmLabel="Remove"
      isDestructive
      requestFunction={() => removeLocalData(account.id)}
    />
  );
};

export default RemoveDataButton;
