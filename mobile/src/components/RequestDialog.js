import { getRequestErrorTitle } from '../utils/requestErrorMessages.js';
import { useRequest } from '../hooks/useRequest.js';
import Banner from './Banner.js';
import ConfirmDialog from './ConfirmDialog.js';

/**
 * A ConfirmDialog that calls the async `requestFunction` when confirmed. It closes on success. A
 * failure replaces `message`, under `errorTitle` when the request is known to have changed nothing.
 */
const RequestDialog = ({ message, requestFunction, errorTitle, onClose, ...dialogProps }) => {
  const { sendRequest, isPending, errorCode, errorMessage } = useRequest(requestFunction);

  async function confirmRequest() {
    if (await sendRequest()) onClose();
  }

  // Closing during the request would hide its failure.
  function cancelDialog() {
    if (!isPending) onClose();
  }

  return (
    <ConfirmDialog
      message={errorMessage ? null : message}
      isBusy={isPending}
      onConfirm={confirmRequest}
      onCancel={cancelDialog}
      {...dialogProps}
    >
      {errorMessage && (
        <Banner
          tone="error"
          title={getRequestErrorTitle(errorCode, errorTitle)}
          message={errorMessage}
        />
      )}
    </ConfirmDialog>
  );
};

export default RequestDialog;
