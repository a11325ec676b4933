import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { accepted, refused } from '@models/changes/refusal';
import { useEntryForm } from '@viewmodels/core/useEntryForm';

test('a refused form can be sent again, and a saved one only after it is changed', async () => {
  const send = jest
    .fn()
    .mockResolvedValueOnce(refused('common.timeout'))
    .mockResolvedValue(accepted(null));
  const { result } = renderHook(() =>
    useEntryForm({
      schema: z.object({ text: z.string() }),
      initial: { text: 'Once' },
      send,
    }),
  );
  for (let taps = 0; taps < 4; taps++) await act(() => result.current.submit());
  expect(send).toHaveBeenCalledTimes(2);

  await act(async () => result.current.set('text', 'Again'));
  await act(() => result.current.submit());
  expect(send).toHaveBeenLastCalledWith({ text: 'Again' });
});
