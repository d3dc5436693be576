import { useRef, useState } from 'react';

import { useServices } from '../store/hooks.js';
import { reportUnexpectedError } from '../store/reportUnexpectedError.js';
import { getRequestErrorMessage } from '../utils/requestErrorMessages.js';

/**
 * Tracks the calls of the async requestFunction. `sendRequest` passes its arguments on and resolves
 * whether the request succeeded. While one call is pending, another does nothing.
 */
export function useRequest(requestFunction) {
  const services = useServices();
  const [{ isPending, error }, setStatus] = useState({ isPending: false });
  // A second tap can arrive before the render that disables its button.
  const isPendingRef = useRef(false);

  function updateStatus(status) {
    isPendingRef.current = status.isPending;
    setStatus(status);
  }

  async function sendRequest(...requestArguments) {
    if (isPendingRef.current) return false;
    updateStatus({ isPending: true });
    try {
      await requestFunction(...requestArguments);
      updateStatus({ isPending: false });
      return true;
    } catch (requestError) {
      reportUnexpectedError(services, requestError);
      updateStatus({ isPending: false, error: requestError });
      return false;
    }
  }

  const errorMessage = error && getRequestErrorMessage(error);
  return { sendRequest, isPending, errorCode: error?.code, errorMessage };
}
