import { defaultProfileId } from '@models/access/defaultProfiles';
import { authorise, type AdminScene } from '@models/admin/authority';
import { invite } from '@models/admin/invitations';
import { editUser } from '@models/admin/users';
import { newId } from '@services/device/ids';
import type { Person } from '../../test/kit/plant';
import type { Story } from './story';

/** The admin's week: support conversations, an open invitation and someone who has gone. */
export function addSupport({ plant, people, at, hoursAgo }: Story) {
  const { admin, technician, requester, storekeeper } = people;
  const asks = (hours: number, person: Person, text: string) =>
    at(hoursAgo(hours), () =>
      person.does('support.ask', { messageId: newId(), text }),
    );
  const reads = (person: Person, threadId: string) =>
    person.does('support.markRead', {
      threadId,
      count: Number.MAX_SAFE_INTEGER,
    });
  const answers = (hours: number, { id: threadId }: Person, text: string) =>
    at(hoursAgo(hours), async () => {
      await reads(admin, threadId);
      await admin.does('support.answer', {
        messageId: newId(),
        threadId,
        text,
      });
    });
  const administers = (decision: (scene: AdminScene) => void) =>
    plant.decide(draft =>
      decision(
        authorise(draft, admin.claims, ['user.manage'], {
          now: plant.now(),
          changeId: newId(),
        }),
      ),
    );

  asks(
    76,
    technician,
    'There is no signal in the boiler room. Do I lose what I enter there?',
  );
  answers(
    75,
    technician,
    'No. It waits on your phone, and is sent with its real times when you are back in range.',
  );
  at(hoursAgo(74), () => reads(technician, technician.id));
  asks(2.5, technician, 'The label on the feed pump is too worn to scan.');
  answers(
    2,
    technician,
    'A new one is waiting at the store counter. Until then you can type the tag under the scanner.',
  );
  asks(30, storekeeper, 'Could the night shift issue parts too?');
  answers(
    28,
    storekeeper,
    'Yes. Send me their names and I will add them as storekeepers.',
  );
  asks(
    0.6,
    requester,
    'Two new operators start on Monday and have no e-mail. How do they report faults?',
  );

  at(hoursAgo(200), async () => {
    const { id: userId } = await plant.hire('Piet de Vries', 'requester', {
      email: 'piet.devries@riverside.example',
    });
    await administers(scene => editUser(scene, { userId, active: false }));
  });
  const newcomer = {
    name: 'Chloe Martin',
    email: 'chloe.martin@riverside.example',
    profileId: defaultProfileId(plant.companyId, 'technician'),
    departmentIds: [],
    laborRate: null,
  };
  at(hoursAgo(20), () => administers(scene => invite(scene, newcomer, [])));
}
