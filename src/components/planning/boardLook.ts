import { StyleSheet, useWindowDimensions } from 'react-native';
import { WEEK_DAYS } from '@models/planning/board';
import { palette, size, space, useDesk, useGutter, useRailWidth } from '@ui';
import type { CardSize, FaceProps } from './CardFace';

const ROOM_FOR_SIDES = 1280;
const ROOM_FOR_A_TITLE = 96;

interface Arrangement {
  /** Names at the left of the days and the tray at their right, rather than above and below. */
  wide: boolean;
  /** A week's columns are too narrow for titles. */
  cramped: boolean;
}

export function useArrangement(): Arrangement {
  const { width } = useWindowDimensions();
  const gutter = useGutter();
  const room = width - useRailWidth() - (useDesk() ? 2 * gutter : 0);
  return {
    wide: width >= ROOM_FOR_SIDES,
    cramped: room / WEEK_DAYS < ROOM_FOR_A_TITLE,
  };
}

/** What every order on the board and in the tray is drawn with. */
export interface CardSetting {
  movable: boolean;
  markOf(collection: 'orders', id: string): FaceProps['mark'];
}

export interface LaneSetting extends CardSetting {
  wide: boolean;
  cardSize: CardSize;
  /** The board shows one person's own work, so its cards have the whole width. */
  own: boolean;
  /** A cell holds more than it can show. */
  onShowDay(day: string): void;
}

export const laneLook = StyleSheet.create({
  lane: { borderTopWidth: 1, borderTopColor: palette.border },
  sideBySide: { flexDirection: 'row' },
  sideHead: {
    width: 96,
    padding: space.sm,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  topHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  cells: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  ruled: { borderLeftWidth: 1, borderLeftColor: palette.border },
  past: { backgroundColor: palette.tag },
  phoneCard: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  deskCard: { width: 204 },
  ownCard: { width: '100%' },
});

export const cellLooks = StyleSheet.create({
  tiny: { padding: space.hair, gap: space.hair, minHeight: size.target },
  brief: { padding: 5, gap: space.xs, minHeight: size.field },
  full: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});

export const stackLooks = StyleSheet.create({
  tiny: { flexGrow: 1, gap: 3 },
  brief: { flexGrow: 1, gap: space.xs },
  full: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: space.sm,
  },
});

/** In a team's day, cards stand side by side. */
export function cardPlacing({ cardSize, wide, own }: LaneSetting) {
  if (cardSize !== 'full') return null;
  if (own) return laneLook.ownCard;
  return wide ? laneLook.deskCard : laneLook.phoneCard;
}
