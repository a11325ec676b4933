import { Mutex } from 'async-mutex';
import type { JoinTabs } from './ports';

export const joinTabs: JoinTabs = () => {
  const turn = new Mutex();
  return {
    exclusively: work => turn.runExclusive(work),
    tellOthers() {},
    close() {},
  };
};
