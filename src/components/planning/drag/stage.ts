import { createRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Spot } from '@models/planning/dragging';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** A view that takes drops, divided into a column for each of its spots. */
interface Zone {
  view: RefObject<View | null>;
  spots: readonly Spot[];
}

const EDGE = 56;
const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

export const boxOf = ({ current: view }: RefObject<View | null>) =>
  new Promise<Box>(resolve =>
    view
      ? view.measureInWindow((x, y, width, height) =>
          resolve({ x, y, width, height }),
        )
      : resolve(NOWHERE),
  );

const encloses = (box: Box, { x, y }: Point) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

/** From -1 at the top edge of the rows to 1 at the bottom edge, and 0 away from both. */
function pullAt(rows: Box, point: Point) {
  if (!encloses(rows, point)) return 0;
  const depth = (distance: number) => Math.max(0, 1 - distance / EDGE);
  return depth(rows.y + rows.height - point.y) - depth(point.y - rows.y);
}

/** What is on screen for a drag to meet. Only drawn rows are in it, however long the board is. */
export function createStage() {
  const zones = new Set<Zone>();
  const rowsWindow = createRef<View>();

  return {
    root: createRef<View>(),
    rowsWindow,
    scroller: createRef<{ scrollBy(distance: number): void }>(),

    add(zone: Zone) {
      zones.add(zone);
      return () => void zones.delete(zone);
    },

    /** Measures afresh, since rows scroll, grow and are recycled in the middle of a drag. */
    async lookAt(point: Point) {
      const [rows, ...found] = await Promise.all([
        boxOf(rowsWindow),
        ...[...zones].map(async ({ view, spots }) => {
          const box = await boxOf(view);
          const column = Math.floor(
            ((point.x - box.x) / box.width) * spots.length,
          );
          return encloses(box, point) ? spots[column] : undefined;
        }),
      ]);
      // A row that has scrolled under the dates or the tray is still measured there.
      const spot = found.find(
        one => one && (one.kind !== 'shift' || encloses(rows, point)),
      );
      return { spot: spot ?? null, pull: pullAt(rows, point) };
    },
  };
}

export type Stage = ReturnType<typeof createStage>;
