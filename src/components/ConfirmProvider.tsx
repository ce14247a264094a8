import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useTranslation } from './TranslationContext';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to their answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          message={request.message}
          onClose={() => answerRequest(false)}
          footer={
            <>
              <Button
                variant={request.isDestructive ? 'destructive' : 'primary'}
                label={request.confirmLabel}
                onPress={() => answerRequest(true)}
              />
              <Button
                variant="text"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => answerRequest(false)}
              />
            </>
          }
        />
      )}
    </ConfirmContext>
  );
}
