import { useMemo } from 'react';
import { t } from '@i18n/translate';
import {
  DeadEnd,
  Empty,
  FrameContext,
  Screen,
  useDesk,
  useWide,
  type Frame,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { CrashGuard } from '@views/shell/CrashGuard';
import type { NamedRoute } from './route';

interface Props {
  route: NamedRoute;
  params: object | undefined;
  /** Drawn as the list beside the navigator, not inside it. */
  pane?: boolean;
}

function placeOf(route: NamedRoute, besideList: boolean) {
  if (route.menu?.tab) return 'tab';
  return besideList && route.desk === 'detail' ? 'beside' : 'page';
}

/** A screen in its frame, behind its permission and its own error boundary. */
export function RouteView({ route, params, pane }: Props) {
  const desk = useDesk();
  const wide = useWide();
  const navigate = useNavigate();
  const besideList = wide && route.section && navigate.mayOpen(route.section);
  const place = pane ? 'pane' : placeOf(route, Boolean(besideList));
  const frame = useMemo(
    (): Frame => ({
      place,
      topLevel: Boolean(route.menu),
      back: navigate.back,
    }),
    [navigate, place, route],
  );

  const title = t(route.title);
  let content = <route.screen {...params} />;
  if (!navigate.mayOpen(route.name)) {
    content = (
      <Screen title={title}>
        <DeadEnd
          kind="denied"
          action={{
            label: t('common.states.goHome'),
            icon: 'home',
            onPress: () => navigate.to('Home'),
          }}
        />
      </Screen>
    );
  } else if (desk && route.listHint && !pane) {
    content = (
      <Empty
        icon={route.menu?.icon ?? 'info'}
        title={t('common.nothingPicked')}
        body={t(route.listHint)}
      />
    );
  }

  return (
    <FrameContext value={frame}>
      <CrashGuard title={title}>{content}</CrashGuard>
    </FrameContext>
  );
}
