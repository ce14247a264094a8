import { useEffect, useState, type ReactNode } from 'react';

import { LoadingState } from '../../components/LoadingState';
import { useTranslation } from '../../components/TranslationContext';
import { LoadErrorState } from './LoadErrorState';
import { getErrorMessageKey } from './useRunAction';

export type AsyncResult<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'error'; error: unknown; retry: () => void };

/** Loads again when `loadValue` or `revision` changes. The last value stays until the next arrives. */
export function useAsyncResult<Value>(
  loadValue: () => Promise<Value>,
  revision = 0,
): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    function startLoad(): void {
      loadValue().then(
        (value) => isCurrent && setResult({ status: 'ready', value }),
        (error: unknown) => isCurrent && setResult({ status: 'error', error, retry: retryLoad }),
      );
    }
    function retryLoad(): void {
      setResult({ status: 'loading' });
      startLoad();
    }
    startLoad();
    return () => {
      isCurrent = false;
    };
  }, [loadValue, revision]);

  return result;
}

interface AsyncContentProps<Value> {
  result: AsyncResult<Value>;
  loadingMessage: string;
  errorTitle: string;
  children: (value: Value) => ReactNode;
}

/** Shows the loading or error state of `result`, and `children` once it has a value. */
export function AsyncContent<Value>({
  result,
  loadingMessage,
  errorTitle,
  children,
}: AsyncContentProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (result.status === 'ready') return children(result.value);
  if (result.status === 'loading') return <LoadingState message={loadingMessage} />;
  return (
    <LoadErrorState
      title={errorTitle}
      message={t(getErrorMessageKey(result.error))}
      onRetry={result.retry}
    />
  );
}
