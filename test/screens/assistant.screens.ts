import { composer, send, tell } from '../assistant/chatPage';
import { button } from '../e2e/fixtures';
import { shots } from './shots';

const path = '/assistant';

shots([
  { name: 'assistant', as: 'technician', path },
  { name: 'assistant-empty', as: 'technician', path, empty: true },
  {
    name: 'assistant-draft',
    as: 'requester',
    path,
    act: page => tell(page, 'pump is leaking'),
  },
  {
    name: 'assistant-danger',
    as: 'storekeeper',
    path,
    act: page =>
      tell(page, 'it smells of rotten eggs at the steam boiler, no hurry'),
  },
  {
    name: 'assistant-order',
    as: 'planner',
    path: id => `${path}?orderId=${id('order seal')}`,
    async act(page) {
      await tell(page, 'What is the next step?');
      await tell(page, 'How do I fix it?');
    },
  },
  {
    name: 'assistant-unavailable',
    as: 'manager',
    path,
    async act(page) {
      await page.route('**/demo-*/*/assistant', route => route.abort());
      await send(page, 'The dock door is stuck half open');
      await button(page, 'Open the form').waitFor();
    },
  },
  {
    name: 'assistant-offline',
    as: 'technician',
    path,
    async act(page) {
      await composer(page).fill('Forklift will not charge');
      await page.context().setOffline(true);
    },
  },
]);
