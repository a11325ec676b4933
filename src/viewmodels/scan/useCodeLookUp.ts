import { useEffect, useMemo, useRef, useState } from 'react';
import { t } from '@i18n/translate';
import { readsAll } from '@models/access/reads';
import { assetCatalogue } from '@models/assets/catalogue';
import { searchableText, searchFor } from '@models/core/words';
import {
  findByCode,
  findByTyping,
  labelledAmong,
  type Labelled,
  type Scanned,
} from '@models/scan/lookUp';
import { buzz } from '@services/scan/buzz';
import { feedKey } from '@sync/feeds/feed';
import { useTable } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';
import { useMember, useOnline, useStored } from '../core/useWorkspace';

/** A code that was out of view for this long counts as scanned anew. */
const FORGET_AFTER_MS = 2000;
const MOST_SUGGESTED = 3;

export interface ScanHandlers {
  /** Returning false says that the user's profile has no use for what was found. */
  onFound?(found: Scanned): unknown;
  /** Takes the raw text in place of a look-up, to bind an existing sticker. */
  onCode?(code: string): void;
}

interface Outcome {
  kind: 'found' | 'unknown' | 'archived' | 'barred';
  name?: string;
  byTyping?: boolean;
}

function useLabelled() {
  const { actor } = useMember();
  const assets = useAssetCards();
  const locations = useTable('locations');
  return {
    labelled: useMemo(
      () => labelledAmong(Object.values(assets), Object.values(locations)),
      [assets, locations],
    ),
    upToDate: useStored(({ feeds }) =>
      ([assetCatalogue(actor), 'locations'] as const).every(
        catalogue =>
          !readsAll(actor, catalogue) ||
          feeds[feedKey({ catalogue })] === 'live',
      ),
    ),
  };
}

function useSuggestions(labelled: Labelled[], typed: string) {
  const searching = searchableText(typed) !== '';
  const index = useMemo(
    () =>
      (searching ? labelled : [])
        .filter(({ archived }) => !archived)
        .map(thing => ({ thing, text: searchableText(thing.name) })),
    [labelled, searching],
  );
  const passes = searchFor(typed);
  return index
    .filter(({ text }) => passes(text))
    .slice(0, MOST_SUGGESTED)
    .map(({ thing }) => thing);
}

/** Turns what the camera reads, or the user types, into an asset or a location, from the cache alone. */
export function useCodeLookUp({ onFound, onCode }: ScanHandlers) {
  const online = useOnline();
  const { labelled, upToDate } = useLabelled();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const lastSeen = useRef(new Map<string, number>());

  function settle(thing: Labelled | undefined, byTyping = false) {
    if (!thing) return setOutcome({ kind: 'unknown', byTyping });
    const { kind, id, name, archived } = thing;
    if (archived) return setOutcome({ kind: 'archived', name });
    setTyped('');
    const taken = onFound?.({ kind, id }) !== false;
    setOutcome({ kind: taken ? 'found' : 'barred', name });
  }

  const settleTyped = () => settle(findByTyping(labelled, typed), true);

  // A tag that was typed before its asset reached the device is found when it does.
  useEffect(() => {
    if (outcome?.byTyping && findByTyping(labelled, typed)) settleTyped();
  });

  const loading = online && !upToDate && labelled.length === 0;
  const kind =
    outcome?.kind === 'unknown' && loading ? 'loading' : outcome?.kind;
  const values = {
    name: outcome?.name,
    context: online && upToDate ? null : 'stale',
  };
  return {
    read(code: string) {
      const thing = findByCode(labelled, code);
      // So a code held in view counts as new once its asset reaches the device.
      const key = thing?.id ?? code;
      const seenAt = lastSeen.current.get(key) ?? 0;
      lastSeen.current.set(key, Date.now());
      if (Date.now() - seenAt < FORGET_AFTER_MS) return;
      buzz();
      if (onCode) onCode(code.trim());
      else settle(thing);
    },
    tag: {
      value: typed,
      error,
      onChange(text: string) {
        setTyped(text);
        setError(undefined);
        setOutcome(null);
      },
      onSubmit() {
        if (!typed.trim()) setError(t('common.field.required'));
        else if (onCode) onCode(typed.trim());
        else settleTyped();
      },
    },
    suggestions: useSuggestions(labelled, onCode ? '' : typed),
    choose: settle,
    lastFound: kind === 'found' ? t('scan.scanned', values) : null,
    miss:
      kind && kind !== 'found'
        ? {
            tone: kind === 'loading' ? ('blue' as const) : ('red' as const),
            title: t(`scan.misses.${kind}.title`, values),
            text: t(`scan.misses.${kind}.text`, values),
          }
        : null,
  };
}
