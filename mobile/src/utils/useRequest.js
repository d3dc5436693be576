import { useRef, useState } from 'react';

import { getRequestErrorMessage } from './requestErrorMessages.js';

/**
 * Tracks the calls of the async requestFunction. `sendRequest` passes its arguments on and resolves
 * whether the request succeeded. While one call is pending, another does nothing.
 */
export function useRequest(requestFunction) {
  const [status, setStatus] = useState({ isPending: false, errorMessage: null });
  // A second tap can arrive before the render that disables its button.
  const isPendingRef = useRef(false);

  function updateStatus(isPending, errorMessage = null) {
    isPendingRef.current = isPending;
    setStatus({ isPending, errorMessage });
  }

  async function sendRequest(...requestArguments) {
    if (isPendingRef.current) return false;
    updateStatus(true);
    try {
      await requestFunction(...requestArguments);
      updateStatus(false);
      return true;
    } catch (error) {
      updateStatus(false, getRequestErrorMessage(error));
      return false;
    }
  }

  return { sendRequest, ...status };
}
