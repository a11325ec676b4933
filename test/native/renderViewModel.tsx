import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { formatFor } from '@i18n/format';
import { FormatContext } from '@i18n/useFormat';
import { NavigateContext } from '@viewmodels/core/useNavigate';
import {
  SessionContext,
  WorkspaceContext,
} from '@viewmodels/core/useWorkspace';

const session = {
  device: { online: { get: () => true, subscribe: () => () => {} } },
};

/** Runs a view model on a simulated device. `wanted` lists the feeds that it asks for. */
export function renderViewModel(plant, { store, outbox }, useViewModel) {
  const wanted = [];
  const keep = feed => {
    wanted.push(feed);
    return () => {};
  };
  const workspace = { store, outbox, feeds: { keep } };
  const format = formatFor(
    { timeZone: plant.timeZone, currency: 'USD' },
    plant.now(),
  );
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <SessionContext value={session}>
        <WorkspaceContext value={workspace}>
          <NavigateContext value={{}}>
            <FormatContext value={format}>{children}</FormatContext>
          </NavigateContext>
        </WorkspaceContext>
      </SessionContext>
    </Provider>
  );
  return { ...renderHook(useViewModel, { wrapper }), wanted };
}
