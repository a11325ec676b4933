const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

export const pauseAfter = (setbacks: number) =>
  Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** setbacks);

/** Repeats a step until there is nothing left, pausing for longer each time that it stalls. */
export function startPump(step: () => Promise<'empty' | 'sent' | 'stalled'>) {
  let running: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nudged = false;
  let stopped = false;
  let setbacks = 0;

  async function run() {
    while (!stopped) {
      nudged = false;
      const result = await step().catch(() => 'stalled');
      if (result === 'stalled' && !nudged && !stopped) {
        timer = setTimeout(nudge, pauseAfter(setbacks++));
        break;
      }
      if (result !== 'stalled') setbacks = 0;
      if (result === 'empty' && !nudged) break;
    }
    running = null;
  }

  /** Runs now. Resolves when the work is done or has stalled. */
  function nudge() {
    clearTimeout(timer);
    nudged = true;
    return (running ??= run());
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
  }

  return { nudge, stop };
}
