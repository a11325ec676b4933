import type { Scene } from '../changes/command';
import type { Notice } from './records';

export function notify(
  scene: Scene,
  notice: Pick<Notice, 'kind' | 'values' | 'topic' | 'to'> & {
    orderId?: string;
  },
) {
  scene.save('notices', {
    orderId: null,
    ...notice,
    id: scene.nextId(),
    companyId: scene.actor.companyId,
    actorId: scene.actor.id,
    at: scene.now,
  });
}
