import type { Member } from '@models/access/membership';
import { serve, type Caller } from '../calls/serve';
import { say } from './chat';
import { choose } from './choose';
import { firestoreData } from './firestoreData';
import { registerCache } from './register/registerCache';
import type { Visit } from './visit';

const registers = registerCache();

const visitBy = ({ actor, company, now }: Caller & Member): Visit => ({
  actor,
  company,
  now,
  registers,
  data: firestoreData(company.id),
});

export const assistant = serve(
  {
    async 'assistant.prepare'(_, { company, now }) {
      await registers(firestoreData(company.id), 'all', now);
      return null;
    },
    'assistant.say': (input, caller) => say(input, visitBy(caller)),
    'assistant.choose': (input, caller) => choose(input, visitBy(caller)),
  },
  // Each call at once may hold another company's index in memory.
  { concurrency: 10 },
);
