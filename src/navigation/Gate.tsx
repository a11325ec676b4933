import {
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { SheetHost } from '@ui';
import { NavigateContext } from '@viewmodels/core/useNavigate';
import { OfflineFrame } from '@views/shell/Banner';
import { containerLook, gateLinks } from './links';
import { navigatorFor } from './navigator';
import { RootStack } from './RootStack';
import { gateRoutes } from './routes/session';

const links = gateLinks(gateRoutes);

/** The app for someone who is signed out, or signed in but not yet in a company. */
export function Gate() {
  const container = useNavigationContainerRef<ParamListBase>();
  const navigate = useMemo(
    () =>
      navigatorFor({
        container,
        routes: gateRoutes,
        desk: false,
        admits: () => true,
      }),
    [container],
  );
  return (
    <NavigationContainer ref={container} linking={links} {...containerLook}>
      <NavigateContext value={navigate}>
        <OfflineFrame>
          <SheetHost>
            <RootStack routes={gateRoutes} />
          </SheetHost>
        </OfflineFrame>
      </NavigateContext>
    </NavigationContainer>
  );
}
