import { t } from '@i18n/translate';
import { pastStopIn } from '@models/assets/heldStop';
import type { Chain } from '@store/outbox';
import type { Action } from '@ui';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';
import { useWorkspace } from '../core/useWorkspace';
import { useStaleMove } from './useStaleMove';

/** A start that arrives after someone's later stop cannot be open-ended, but with its end it may still fit. */
function useLateStop(chain: Chain): Action | null {
  const [{ name, subject, held }] = chain;
  const navigate = useNavigate();
  const { outbox } = useWorkspace();
  const { run } = useActions();
  const code = held?.refusal.code;
  const overtaken = code === 'assets.alreadyDown' || code === 'assets.overlaps';
  if (name !== 'downtime.start' || !overtaken) return null;

  const stop = pastStopIn(chain);
  if (!stop) {
    return {
      icon: 'downtime',
      label: t('assets.downtime.seeStops'),
      onPress: () =>
        navigate.to('Asset', { assetId: subject.id, tab: 'downtime' }),
    };
  }
  return {
    icon: 'history',
    label: t('assets.downtime.keepAsPast'),
    async onPress() {
      const done = t('assets.downtime.done.record');
      if (!(await run('downtime.record', stop.input, done))) return;
      await outbox.discard(stop.changeIds);
      const rest = chain.find(({ id }) => !stop.changeIds.includes(id));
      if (rest) await outbox.retry(rest.id);
    },
  };
}

/** What to offer in place of Retry for a held change to an asset that no Retry could put through. */
export function useAssetWayOn(chain: Chain) {
  const move = useStaleMove(chain);
  const stop = useLateStop(chain);
  return move ?? stop;
}
