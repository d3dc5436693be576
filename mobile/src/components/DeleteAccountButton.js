import { useActions } from '../store/hooks.js';
import RequestButton from './RequestButton.js';

const DeleteAccountButton = ({ variant = 'danger' }) => {
  const { deleteAccount } = useActions();
  return (
    <RequestButton
      variant={variant}
      label="Delete account"
      title="Delete your account?"
      message="Your plan, logs and everything else in your account will be removed from Tercet’s server and this phone. This can’t be undone."
      confirmLabel="Delete"
      isDestructive
      errorTitle="Nothing was deleted"
      requestFunction={deleteAccount}
    />
  );
};

export default DeleteAccountButton;
