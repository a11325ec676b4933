import { chunk } from 'es-toolkit';
import type { Result } from '../changes/refusal';
import { importLimits, type ImportBatch, type ImportTally } from './calls';

export interface ImportProgress extends ImportTally {
  /** How many rows the server has answered for. */
  sent: number;
}

export const NOT_STARTED: ImportProgress = {
  sent: 0,
  created: 0,
  updated: 0,
  unchanged: 0,
  refused: [],
};

interface Sending {
  from?: ImportProgress;
  send(batch: ImportBatch): Promise<Result<ImportTally>>;
  /** Gives false to stop. */
  onProgress?(progress: ImportProgress): boolean;
}

/** Sends rows one batch at a time, and stops at the first batch that gets no answer. */
export async function sendImport(
  job: ImportBatch,
  { from = NOT_STARTED, send, onProgress }: Sending,
) {
  let progress = from;
  for (const rows of chunk(
    job.rows.slice(from.sent),
    importLimits.rowsPerCall,
  )) {
    const answer = await send({ ...job, rows });
    if (!answer.ok) return { progress, refusal: answer.refusal };
    const { created, updated, unchanged, refused } = answer.value;
    progress = {
      sent: progress.sent + rows.length,
      created: progress.created + created,
      updated: progress.updated + updated,
      unchanged: progress.unchanged + unchanged,
      refused: [...progress.refused, ...refused],
    };
    if (onProgress?.(progress) === false) break;
  }
  return { progress, refusal: null };
}
