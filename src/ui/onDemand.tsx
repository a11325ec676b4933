import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Screen } from './Screen';
import { Skeleton } from './states';

const loadingScreen = (
  <Screen title="" heading={<></>}>
    <Skeleton />
  </Screen>
);

/**
 * A component that the browser fetches when it is first shown. React.lazy would hold its
 * placeholder for 300 ms however quick the fetch, and never try a failed one again.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = loadingScreen,
) {
  let fetched: ComponentType<Props> | undefined;
  return function OnDemand(props: Props) {
    const [Component, setComponent] = useState(() => fetched);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (!Component)
        load().then(
          loaded => setComponent(() => (fetched = loaded)),
          setFailure,
        );
    }, [Component]);
    if (failure) throw failure;
    return Component ? <Component {...props} /> : placeholder;
  };
}
