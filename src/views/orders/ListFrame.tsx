import type { ComponentProps, ReactNode } from 'react';
import {
  IconButton,
  offered,
  Row,
  Screen,
  SearchBox,
  useDesk,
  Chips,
  Segments,
  type Offered,
  type Tool,
} from '@ui';
import { t } from '@i18n/translate';
import type { WorkTab } from '@viewmodels/orders/useWorkTab';

const DESK_VIEWS = ['overdue', 'closed'];

export interface WorkListProps {
  tab: WorkTab;
  selectedId: string | undefined;
}

const choosing = (tab: WorkTab) => ({
  label: t('orders.list.show'),
  onChange: tab.show,
});

/** The desk has no dark header to hold the segments, so Requests joins the pills. */
function deskChoices({ orderChoices, requestsChoice, orderView }: WorkTab) {
  const [first, ...others] = orderChoices;
  return offered([
    first,
    requestsChoice,
    ...others.filter(
      ({ value }) => DESK_VIEWS.includes(value) || value === orderView,
    ),
  ]);
}

function Pills({ tab }: { tab: WorkTab }) {
  const desk = useDesk();
  const { orderChoices, requestChoices, requestView } = tab;
  return (
    <>
      {orderChoices.length > 0 && (desk || !requestView) && (
        <Chips
          scroll
          {...choosing(tab)}
          choices={desk ? deskChoices(tab) : orderChoices}
          value={requestView ? tab.segment : tab.orderView}
        />
      )}
      {requestView && requestChoices.length > 1 && (
        <Chips
          scroll
          {...choosing(tab)}
          choices={requestChoices}
          value={requestView}
        />
      )}
    </>
  );
}

interface Props {
  tab: WorkTab;
  search: ComponentProps<typeof SearchBox>;
  /** Buttons beside the search box. */
  finders: Offered<Tool>;
  children: ReactNode;
}

/** What the Orders tab puts around whichever list it shows. */
export function ListFrame({ tab, search, finders, children }: Props) {
  const desk = useDesk();
  const segments = offered([tab.ordersChoice, tab.requestsChoice]);
  return (
    <Screen
      title={tab.title}
      tools={[tab.create]}
      scroll={false}
      header={
        !desk &&
        segments.length > 1 && (
          <Segments {...choosing(tab)} choices={segments} value={tab.segment} />
        )
      }
      controls={
        <>
          {!desk && <Pills tab={tab} />}
          <Row>
            <SearchBox {...search} />
            {offered(finders).map(finder => (
              <IconButton key={finder.label} look="card" {...finder} />
            ))}
          </Row>
          {desk && <Pills tab={tab} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
