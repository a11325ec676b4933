import {
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormatContext } from '@i18n/useFormat';
import { FocusScope, palette, SheetHost, size, useDesk } from '@ui';
import { NavigateContext } from '@viewmodels/core/useNavigate';
import { MenuContext } from '@viewmodels/shell/useMenu';
import { useAdmission, useCompanyFormat } from '@viewmodels/shell/useShell';
import { SyncFrame } from '@views/shell/Banner';
import { Rail } from '@views/shell/Rail';
import { Watchers } from '@views/shell/Watchers';
import { containerLook, memberLinks, takeDeferredLink } from './links';
import { menuFor } from './menu';
import { navigatorFor } from './navigator';
import { RootStack } from './RootStack';
import { memberRoutes } from './routes';
import { RouteView } from './RouteView';
import { WhileTyping } from './WhileTyping';

const links = memberLinks(memberRoutes);
const stack = <RootStack routes={memberRoutes} />;
const routeNamed = (name: string | undefined) =>
  memberRoutes.find(route => route.name === name);

/** The app for a member: tabs on a phone; at a desk a rail, and the section's list beside its screens. */
export function Shell() {
  const admits = useAdmission();
  const desk = useDesk();
  const format = useCompanyFormat();
  const container = useNavigationContainerRef<ParamListBase>();
  const [initialState] = useState(() => takeDeferredLink(links));
  const [current, setCurrent] = useState<{ name: string; params?: object }>();
  const noteCurrent = () => setCurrent(container.getCurrentRoute());

  const navigate = useMemo(
    () => navigatorFor({ container, routes: memberRoutes, desk, admits }),
    [admits, container, desk],
  );
  const route = routeNamed(current?.name);
  const section = routeNamed(route?.section) ?? route;
  const menu = useMemo(
    () => menuFor(navigate, admits, section),
    [admits, navigate, section],
  );

  const listed =
    desk &&
    section?.listHint &&
    route?.desk !== 'wide' &&
    navigate.mayOpen(section.name);
  const idParam = /:(\w+)/.exec(route?.path ?? '')?.[1] ?? '';
  const listParams =
    section === route
      ? current?.params
      : {
          selectedRoute: route?.name,
          selectedId: Reflect.get(current?.params ?? {}, idParam),
        };

  return (
    <NavigationContainer
      ref={container}
      linking={links}
      initialState={initialState}
      onReady={noteCurrent}
      onStateChange={noteCurrent}
      {...containerLook}
    >
      <FormatContext value={format}>
        <NavigateContext value={navigate}>
          <MenuContext value={menu}>
            <SyncFrame>
              <SheetHost>
                <View style={styles.columns}>
                  {desk && <Rail />}
                  <View role="main" style={styles.columns}>
                    <WhileTyping>
                      {listed && (
                        <View key={section.name} style={styles.list}>
                          <FocusScope leads={section === route}>
                            <RouteView
                              pane
                              route={section}
                              params={listParams}
                            />
                          </FocusScope>
                        </View>
                      )}
                    </WhileTyping>
                    <View style={styles.stack}>{stack}</View>
                  </View>
                </View>
                <Watchers />
              </SheetHost>
            </SyncFrame>
          </MenuContext>
        </NavigateContext>
      </FormatContext>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: {
    width: '42%',
    minWidth: size.smallPhone,
    maxWidth: size.listPane,
    borderRightWidth: 1,
    borderRightColor: palette.border,
  },
  stack: { flex: 1 },
});
