import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { formatFor } from '@i18n/format';
import { FormatContext } from '@i18n/useFormat';
import { labelPdf } from '@services/exchange/labelPdf';
import { saveFile } from '@services/exchange/saveFile';
import { NavigateContext } from '@viewmodels/core/useNavigate';
import {
  SessionContext,
  WorkspaceContext,
} from '@viewmodels/core/useWorkspace';
import { AssetsScreen } from '@views/assets/AssetsScreen';
import { DetailsTab } from '@views/assets/DetailsTab';
import { DepartmentsScreen, LocationsScreen } from '@views/assets/PlaceScreens';
import { memoryDevice, memoryStorage } from '../kit/memoryDevice';
import { memoryPlant } from '../kit/staffedPlant';

jest.mock('@services/exchange/labelPdf', () => ({ labelPdf: jest.fn() }));
jest.mock('@services/exchange/printFonts', () => ({ printFonts() {} }));
jest.mock('@services/exchange/saveFile', () => ({
  saveFile: jest.fn(async () => 'shared'),
}));
jest.mock('@views/media/AttachmentsCard', () => ({
  AttachmentsCard: () => null,
}));
beforeEach(() => jest.clearAllMocks());

const online = { get: () => false, subscribe: () => () => {} };

test.each([
  ['an asset', DetailsTab, ['Print its QR label'], 'assets'],
  [
    'a selection',
    AssetsScreen,
    ['Select assets', 'Select all 1', 'Labels'],
    'assets',
  ],
  [
    'a department',
    DepartmentsScreen,
    [/ICU/, 'Print its assets’ labels'],
    'assets',
  ],
  ['a location', LocationsScreen, [/Bay 3/, 'Print its QR label'], 'locations'],
  ['every location', LocationsScreen, ['Labels'], 'locations'],
])(
  'the labels of %s reach the share sheet, offline too',
  async (_, Shown, buttons, collection) => {
    const plant = await memoryPlant();
    const { store, outbox } = await memoryDevice(plant, plant.admin);
    const feeds = { keep: () => () => {} };
    const company = await plant.read('companies', plant.companyId);
    render(
      <Provider store={store}>
        <FormatContext value={formatFor(company, plant.now())}>
          <SessionContext value={{ device: { online } }}>
            <WorkspaceContext
              value={{ store, outbox, feeds, storage: memoryStorage() }}
            >
              <NavigateContext value={{ mayOpen: () => true }}>
                <Shown asset={plant.all('assets')[0]} links={{}} />
              </NavigateContext>
            </WorkspaceContext>
          </SessionContext>
        </FormatContext>
      </Provider>,
    );
    for (const name of [...buttons, 'Save PDF'])
      await act(async () =>
        fireEvent.press(screen.getByRole('button', { name })),
      );

    const [[{ labels }]] = labelPdf.mock.calls;
    expect(labels).toMatchObject([{ code: plant.all(collection)[0].qrCode }]);
    expect(saveFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Save PDF')).toBeNull();
  },
);
