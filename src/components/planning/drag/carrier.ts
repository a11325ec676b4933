import { isEqual } from 'es-toolkit';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ServiceOrder } from '@models/orders/records';
import type { DragRules, Prospect, Spot } from '@models/planning/dragging';
import { boxOf, type Box, type Point, type Stage } from './stage';
import type { Hand } from './useHand';

const LINGER_MS = 700;
/** Passing through an edge on the way to the dates or the tray should not scroll. */
const EDGE_WAIT_MS = 250;
const SCROLL_PER_MS = 0.9;
const LONGEST_FRAME_MS = 50;

interface Card {
  order: ServiceOrder;
  view: RefObject<View | null>;
}

/** The order in the air, the box that it left and the point that it is held by. */
export interface Carried {
  order: ServiceOrder;
  from: Box;
  heldAt: Point;
}

export type Aim = Prospect & { spot: Spot };

interface Ports {
  hand: Hand;
  stage: Stage;
  rules: RefObject<DragRules>;
  showCarried(carried: Carried | null): void;
  showAim(aim: Aim | null): void;
}

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));

/** Runs one drag at a time, from lifting a card to putting it down or sending it back. */
export function createCarrier({
  hand,
  stage,
  rules,
  showCarried,
  showAim,
}: Ports) {
  let underPointer: Card | null = null;
  let drag: { ending: 'dropped' | 'cancelled' | null } | null = null;

  const pointerIn = (root: Box) => ({
    x: root.x + hand.start.get().x + hand.shiftX.get(),
    y: root.y + hand.start.get().y + hand.shiftY.get(),
  });

  /** Lights the target and scrolls the edges until the card is let go. Tells whether it ever moved. */
  async function track(order: ServiceOrder, root: Box) {
    let last = { at: Date.now(), spot: null as Spot | null };
    let [onSpotSince, offEdgeAt] = [last.at, last.at];
    let travelled = false;
    while (!drag?.ending) {
      const { spot, pull } = await stage.lookAt(pointerIn(root));
      const at = Date.now();
      travelled ||= hand.hasTravelled();

      if (!isEqual(spot, last.spot)) {
        const prospect = spot && rules.current.prospect(order, spot);
        showAim(prospect && { ...prospect, spot });
        onSpotSince = at;
      } else if (spot && at - onSpotSince > LINGER_MS) {
        rules.current.linger(spot);
        onSpotSince = at + LINGER_MS;
      }

      if (pull === 0 || !travelled) offEdgeAt = at;
      if (at - offEdgeAt > EDGE_WAIT_MS) {
        const elapsed = Math.min(at - last.at, LONGEST_FRAME_MS);
        stage.scroller.current?.scrollBy(pull * SCROLL_PER_MS * elapsed);
      }
      last = { at, spot };
      await nextFrame();
    }
    showAim(null);
    return travelled || hand.hasTravelled();
  }

  async function carry({ order, view }: Card) {
    if (drag) return;
    drag = { ending: null };
    const grip = rules.current.grip(order);
    try {
      const [root, box] = await Promise.all([boxOf(stage.root), boxOf(view)]);
      const from = { ...box, x: box.x - root.x, y: box.y - root.y };
      showCarried({ order, from, heldAt: hand.start.get() });

      const travelled = await track(order, root);
      const { spot } = await stage.lookAt(pointerIn(root));
      const dropped = travelled && drag.ending === 'dropped' && spot;
      if (dropped && (await rules.current.drop(grip, spot))) return;
      await hand.springBack();
      // A slow tap, as with a glove, lifts the card and puts it straight back.
      if (!travelled) rules.current.select(order);
    } finally {
      showCarried(null);
      drag = null;
    }
  }

  return {
    isBusy: () => drag !== null,

    press(card: Card) {
      if (drag || hand.phase.get() !== 'down') return;
      underPointer = card;
      hand.phase.set('onCard');
    },

    hold(card: Card) {
      if (drag || hand.phase.get() === 'away') return;
      hand.phase.set('holding');
      void carry(card);
    },

    // A browser ends every mouse drag with a click on the card.
    tap: (order: ServiceOrder) => !drag && rules.current.select(order),

    pull: () => void (underPointer && carry(underPointer)),

    letGo(completed: boolean) {
      underPointer = null;
      if (drag) drag.ending ??= completed ? 'dropped' : 'cancelled';
    },
  };
}

export type Carrier = ReturnType<typeof createCarrier>;
