import type { ClearScratchFiles } from './ports';

// A browser holds picked and opened files in memory, and a store tells it to cache none.
export const clearScratchFiles: ClearScratchFiles = async () => {};
