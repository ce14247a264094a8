import { useCallback } from 'react';

import { useStores } from '../../stores/StoresContext';
import { usePlaceCall } from '../shared/usePlaceCall';
import { useRunAction } from '../shared/useRunAction';

export type CallNumber = (number: string, contactId?: string) => void;

/** Returns a function that calls and then clears the input. A call that fails keeps the input. */
export function useDialerCall(): CallNumber {
  const { dialer } = useStores();
  const placeCall = usePlaceCall();
  const runAction = useRunAction();

  return useCallback<CallNumber>(
    (number, contactId) =>
      runAction(async () => {
        if (await placeCall(number, contactId)) dialer.getState().setInput('');
      }),
    [dialer, placeCall, runAction],
  );
}
