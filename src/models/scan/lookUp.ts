import { compact } from 'es-toolkit';
import type { AssetCard, Location } from '../assets/records';
import { comparable } from '../changes/uniqueKeys';
import { searchableText } from '../core/words';

export interface Scanned {
  kind: 'asset' | 'location';
  id: string;
}

/** Something that carries a label. */
export interface Labelled extends Scanned {
  name: string;
  tag: string | null;
  codes: string[];
  archived: boolean;
}

export const labelledAmong = (
  assets: readonly AssetCard[],
  locations: readonly Location[],
): Labelled[] => [
  ...assets.map(asset => ({
    kind: 'asset' as const,
    id: asset.id,
    name: `${asset.tag} ${asset.name}`,
    tag: asset.tag,
    codes: compact([asset.qrCode, asset.stickerCode]).map(comparable),
    archived: false,
  })),
  ...locations.map(({ id, name, qrCode, archived }) => ({
    kind: 'location' as const,
    id,
    name,
    tag: null,
    codes: [comparable(qrCode)],
    archived,
  })),
];

/** A code never matches a tag: another company's sticker may well read "P-7" too. */
export function findByCode(labelled: readonly Labelled[], code: string) {
  const wanted = comparable(code);
  return labelled.find(({ codes }) => codes.includes(wanted));
}

/** A tag as people type it ("p101" for "P-101"), or a code typed by a hand-held reader. */
export function findByTyping(labelled: readonly Labelled[], typed: string) {
  function onlyTag(form: (tag: string) => string) {
    const wanted = form(typed);
    const [first, second] = labelled.filter(
      ({ tag }) => tag !== null && form(tag) === wanted,
    );
    return wanted && !second ? first : undefined;
  }
  return (
    onlyTag(comparable) ??
    findByCode(labelled, typed) ??
    onlyTag(searchableText)
  );
}
