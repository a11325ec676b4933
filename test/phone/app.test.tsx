import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { Dimensions, Linking } from 'react-native';
import { LINK_SCHEME } from '@config/settings';
import { t } from '@i18n/translate';
import { memberRoutes } from '@navigation/routes';
import { App } from '../../App.tsx';
import { localSettings } from '../emulators/addresses';

// Jest has no XMLHttpRequest for Firestore's phone transport, so its Node transport stands in.
jest.mock('@firebase/firestore', () =>
  jest.requireActual(
    '../../node_modules/@firebase/firestore/dist/index.node.cjs.js',
  ),
);

// The emulator can garble that transport's stream, and the SDK then waits up to 90 s to reconnect.
configure({ asyncUtilTimeout: 200_000 });
jest.setTimeout(240_000);

const app = <App settings={localSettings()} mediaStore={null} />;
let company;

beforeAll(() => {
  execFileSync('tsx', ['test/screens/companies.ts']);
  company = JSON.parse(
    readFileSync('.out/screens-companies.json', 'utf8'),
  ).full;
  // Listeners update the screen in their own time, which React would otherwise warn of.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}, 180_000);

afterAll(() => screen.unmount());

async function signIn(password) {
  fireEvent.changeText(
    await screen.findByLabelText('E-mail'),
    company.logins.admin.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a newcomer can open the form for a new company, and come back', async () => {
  render(app);
  fireEvent.press(
    await screen.findByRole('button', { name: t('session.create.title') }),
  );
  expect(await screen.findByLabelText(t('admin.company.name'))).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
});

test('a wrong password is said inline and keeps the form; the right one leads to Home', async () => {
  await signIn('not the password');
  await screen.findByText('That e-mail and password do not match.');
  expect(screen.getByLabelText('E-mail').props.value).toBe(
    company.logins.admin.email,
  );

  await signIn(company.logins.admin.password);
  expect(await screen.findByText(/^Good \w+, Grace$/)).toBeTruthy();
});

test('the sign-in survives a restart', async () => {
  screen.unmount();
  await new Promise(resolve => setTimeout(resolve, 1000));
  render(app);
  expect(await screen.findByText(/^Good \w+, Grace$/)).toBeTruthy();
  // It is on a card to approve, and may be among the latest notifications too.
  expect(await screen.findAllByText('Chiller trips at start')).not.toEqual([]);
});

const samples = {
  orderId: 'order seal',
  requestId: 'request chiller',
  assetId: 'P-101',
  itemId: 'SK-35',
  partRequestId: 'part gearbox GO-220',
  planId: 'plan boiler',
  profileId: 'planner',
  userId: 'Ravi Kumar',
  threadId: 'Ravi Kumar',
  ownerId: 'order seal',
  attachmentId: 'Cracked seal face.png',
};
const words = { ownerType: 'order', figure: 'mttr', kind: 'assets' };

async function openLink(path) {
  const [, follow] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => follow({ url: LINK_SCHEME + path }));
}

test.each(memberRoutes)('$name opens from its link', async ({ path }) => {
  const filled = path.replace(
    /:(\w+)\??/g,
    (_, name) =>
      words[name] ??
      `${company.companyId}-${samples[name].replace(/\W+/g, '-')}`,
  );
  const before = screen.queryAllByRole('heading');
  await openLink(filled);
  await waitFor(() =>
    expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0),
  );

  const headings = screen.getAllByRole('heading');
  expect(
    path === '' || headings.some(heading => !before.includes(heading)),
  ).toBe(true);
  const deadEnds = ['crashed', 'failed', 'missing', 'denied'].filter(kind =>
    screen.queryByText(t(`common.states.${kind}.title`)),
  );
  expect(deadEnds).toEqual([]);
});

test('a tablet shows the rail, and the list beside an order', async () => {
  await act(async () =>
    Dimensions.set({
      window: { width: 768, height: 1024, scale: 2, fontScale: 1 },
    }),
  );
  await openLink(`orders/${company.companyId}-order-seal`);

  expect(
    await screen.findByRole('heading', { name: t('orders.one') }),
  ).toBeTruthy();
  expect(screen.getByRole('heading', { name: t('orders.title') })).toBeTruthy();
  expect(screen.getByRole('link', { name: t('home.account') })).toBeTruthy();
});
