import { act } from '@testing-library/react-native';
import { call } from '@services/firebase/call';
import { useChat } from '@viewmodels/assistant/useChat';
import { memoryDevice } from '../kit/memoryDevice';
import { memoryPlant } from '../kit/staffedPlant';
import { renderViewModel } from './renderViewModel';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('@services/firebase/call', () => ({ call: jest.fn() }));
jest.mock('@ui/overlays/toast', () => ({ toast() {} }));
jest.mock('@viewmodels/core/useNavigate', () => ({
  ...jest.requireActual('@viewmodels/core/useNavigate'),
  useNavigate: () => ({ mayOpen: () => true }),
}));

test('a reply shows before the listener has heard of it', async () => {
  const plant = await memoryPlant();
  const device = await memoryDevice(plant, plant.requester);
  const { companyId, userId } = plant.requester.claims;
  call.mockImplementation(async (_backend, _name, { messageId, text }) => {
    const message = (role, words, at) => ({
      id: `${role}-${messageId}`,
      companyId,
      userId,
      role,
      text: words,
      at,
    });
    return {
      ok: true,
      value: {
        said: message('user', text, 1),
        reply: message('agent', 'Which pump?', 2),
      },
    };
  });
  const { result } = renderViewModel(plant, device, () => useChat({}));

  await act(() => result.current.say('Pump leaking'));

  expect(result.current.sending).toBeNull();
  expect(result.current.messages.map(({ message }) => message.text)).toEqual([
    'Pump leaking',
    'Which pump?',
  ]);
});
