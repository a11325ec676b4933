import { Mutex } from 'async-mutex';
import type { AskBeforeClosing, JoinTabs } from './ports';

export const joinTabs: JoinTabs = () => {
  const turn = new Mutex();
  return {
    exclusively: work => turn.runExclusive(work),
    tellOthers() {},
    close() {},
  };
};

export const askBeforeClosing: AskBeforeClosing = () => () => {};
