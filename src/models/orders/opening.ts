import type { Scene } from '../changes/command';
import { refuse } from '../changes/refusal';
import type { ServiceOrder } from './records';
import { saveOrder, type NewEvent } from './saveOrder';
import type { WorkSite } from './terms';

type Opening = WorkSite &
  Pick<
    ServiceOrder,
    | 'id'
    | 'type'
    | 'title'
    | 'description'
    | 'priority'
    | 'estimatedHours'
    | 'deadline'
    | 'plannerId'
  > &
  Partial<
    Pick<
      ServiceOrder,
      | 'requestId'
      | 'planId'
      | 'requesterId'
      | 'requesterName'
      | 'followers'
      | 'followUpOf'
      | 'labor'
    >
  > & {
    steps: readonly string[];
  };

/** Creates a pending order under the company's next number, which only the server knows. */
export function openOrder(
  scene: Scene,
  { steps, ...opening }: Opening,
  ...events: NewEvent[]
) {
  const companyId = scene.actor.companyId;
  scene.prefetch([
    { collection: 'counters', id: companyId },
    { collection: 'orders', id: opening.id },
  ]);
  if (scene.find('orders', opening.id)) refuse('common.idTaken');
  const counter = scene.get('counters', companyId);
  const number = counter.lastOrderNumber + 1;
  scene.save('counters', { ...counter, lastOrderNumber: number });

  const order: ServiceOrder = {
    companyId,
    number,
    version: 1,
    status: 'pending',
    open: true,
    requestId: null,
    planId: null,
    requesterId: null,
    requesterName: null,
    followers: [],
    followUpOf: null,
    assigneeId: null,
    assigneeName: null,
    formerAssigneeIds: [],
    scheduledStart: null,
    createdAt: scene.at,
    statusChangedAt: scene.at,
    startedAt: null,
    endedAt: null,
    closedAt: null,
    deadlineAtClose: null,
    reason: null,
    notes: '',
    labor: [],
    laborHours: 0,
    laborCost: 0,
    checklist: steps.map((text, index) => ({
      id: `step-${index + 1}`,
      text,
      done: false,
    })),
    parts: [],
    partRequestIds: [],
    waitingPartIds: [],
    searchKeys: [],
    eventCount: 0,
    stamp: [],
    ...opening,
  };
  return saveOrder(scene, order, ...events);
}
