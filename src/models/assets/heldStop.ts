import type { Change } from '../changes/protocol';
import { downtimeCommands } from './downtime';

/** A held chain that starts a downtime and later ends it, as one past stop, with the changes that this replaces. */
export function pastStopIn(chain: readonly Change[]) {
  const replaced = chain.slice(
    0,
    chain.findIndex(({ name }) => name === 'downtime.end') + 1,
  );
  const [first, last] = [replaced[0], replaced.at(-1)];
  if (first?.name !== 'downtime.start' || !last) return null;
  const started = downtimeCommands['downtime.start'].input.parse(first.input);
  const ended = downtimeCommands['downtime.end'].input.parse(last.input);
  if (started.downtimeId !== ended.downtimeId) return null;
  return {
    input: {
      ...started,
      start: started.start ?? first.at,
      end: ended.end ?? last.at,
    },
    changeIds: replaced
      .filter(
        one => one === first || one === last || one.name === 'asset.repair',
      )
      .map(({ id }) => id),
  };
}
