import { joinTabs } from '@services/device/tabs';
import { recordsArrived } from '@store/records';
import { memoryStorage } from '../../test/kit/memoryDevice';
import { signal } from './signal';
import { openWorkspace } from './workspace';

jest.mock('@services/firebase/listen', () => ({ listen: () => () => {} }));
jest.mock('@services/session/account', () => ({ watchServerTime() {} }));

test.each(['keys', 'removeItem'])(
  'a disk that fails at %s does not stop a sign-out',
  async method => {
    const storage = memoryStorage();
    const forget = jest.fn();
    const workspace = await openWorkspace(
      { storage, joinTabs, online: signal(false), unsavedForms: signal(0) },
      { userId: 'me', companyId: 'ours', profileId: 'mine' },
      [{ forget }],
    );
    workspace.store.dispatch(recordsArrived('assets', [{ id: 'pump' }]));
    storage[method] = jest.fn().mockRejectedValue(new Error('Disk failed'));

    await workspace.close('wipe');

    expect(storage[method]).toHaveBeenCalled();
    expect(forget).toHaveBeenCalledTimes(1);
  },
);
