import { limits } from '@models/core/fields';
import { keepPace } from './pace';

test('one user past the rate is refused, and others are not', async () => {
  for (let calls = 0; calls < limits.callsPerMinute; calls++)
    await keepPace('busy');
  await expect(keepPace('busy')).rejects.toThrow('common.tooFast');
  await expect(keepPace('quiet')).resolves.toBeDefined();
});
