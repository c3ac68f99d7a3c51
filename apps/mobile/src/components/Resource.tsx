import { type ReactNode, useEffect, useState } from 'react';
import { LoadErrorView, LoadingView } from './StateView';

export type Resource<Value> =
  { status: 'loading' } | { status: 'error'; retry: () => void } | { status: 'ready'; value: Value };

type Load<Value> = () => Promise<Value>;

/**
 * Runs `load`, which must be memoised, whenever it changes. A `cachedValue` is returned at once
 * and skips the load.
 */
export function useResource<Value>(load: Load<Value>, cachedValue?: Value): Resource<Value> {
  const [settled, setSettled] = useState<{ load: Load<Value>; resource: Resource<Value> } | null>(null);
  if (cachedValue !== undefined && settled?.load !== load) {
    setSettled({ load, resource: { status: 'ready', value: cachedValue } });
  }
  const resource = settled?.load === load ? settled.resource : null;
  const isSettled = resource !== null;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    const settle = (result: Resource<Value>): void => {
      if (isCurrent) setSettled({ load, resource: result });
    };
    load().then(
      (value) => settle({ status: 'ready', value }),
      () => settle({ status: 'error', retry: () => setSettled(null) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isSettled]);

  return resource ?? { status: 'loading' };
}

interface Props<Value> {
  resource: Resource<Value>;
  children: (value: Value) => ReactNode;
}

/** Shows the loading and error states of `resource`, and `children` once it is ready. */
export function ResourceView<Value>({ resource, children }: Props<Value>): ReactNode {
  if (resource.status === 'loading') return <LoadingView />;
  if (resource.status === 'error') return <LoadErrorView onRetry={resource.retry} />;
  return children(resource.value);
}
