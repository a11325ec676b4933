import { createContext, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import type { Prospect, Spot } from '@models/planning/dragging';
import type { Tone } from '@ui';
import type { Aim, Carrier } from './carrier';
import type { Stage } from './stage';

// Three contexts, so that crossing into a new cell redraws no card.
export const DragContext = createContext<{
  stage: Stage;
  carrier: Carrier;
} | null>(null);
export const CarriedId = createContext<string | null>(null);
export const AimContext = createContext<Aim | null>(null);

export const outlookTones: Record<Prospect['outlook'], Tone> = {
  fine: 'blue',
  doubtful: 'amber',
  refused: 'red',
};

export function useDrag() {
  const drag = useContext(DragContext);
  if (!drag) throw new Error('No DragSurface above this component');
  return drag;
}

/** The ref for a view that takes drops. The view must not be collapsable, or it cannot be measured. */
export function useZone(spots: readonly Spot[]) {
  const { stage } = useDrag();
  const view = useRef<View>(null);
  useEffect(() => stage.add({ view, spots }), [stage, spots]);
  return view;
}
