import { once } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { dotted } from '@i18n/format';
import type { WordedFinding } from '@i18n/importWords';
import { refusalText, t } from '@i18n/translate';
import { refused } from '@models/changes/refusal';
import {
  importLimits,
  type ImportBatch,
  type ImportKind,
} from '@models/exchange/calls';
import type { Encoding } from '@models/exchange/encodings';
import {
  NOT_STARTED,
  sendImport,
  type ImportProgress,
} from '@models/exchange/sendImport';
import { pickSpreadsheet } from '@services/exchange/pickSpreadsheet';
import type { IncomingFile } from '@services/exchange/ports';
import type { Spreadsheet } from '@services/exchange/readSpreadsheet';
import { toast } from '@ui/overlays/toast';
import { announce } from '../core/announce';
import { useCall } from '../core/useActions';
import { templateTable } from './exportTables';
import { useSaveCsv } from './useSaveCsv';

export interface PickedSpreadsheet extends Spreadsheet {
  /** Counts the files picked, so that each gets a review of its own. */
  turn: number;
  readAs(encoding: Encoding): unknown;
}

export interface ImportJob {
  batch: ImportBatch;
  /** The rows that the review left out. */
  problems: WordedFinding[];
}

export interface ImportRun extends ImportJob {
  state: 'running' | 'stopped' | 'done';
  progress: ImportProgress;
  problem: string | null;
}

export function useImport(kind: ImportKind) {
  const call = useCall();
  const saveCsv = useSaveCsv();
  const [file, setFile] = useState<PickedSpreadsheet | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [run, setRun] = useState<ImportRun | null>(null);
  const going = useRef(false);
  const onScreen = useRef(true);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  async function open(picked: IncomingFile, turn: number, encoding?: Encoding) {
    const { readSpreadsheet } =
      await import('@services/exchange/readSpreadsheet');
    const opened = await readSpreadsheet(kind, picked, encoding);
    if (opened.ok) {
      setRun(null);
      setFile({
        ...opened.value,
        turn,
        readAs: async other => announce(await open(picked, turn, other)),
      });
    }
    return opened;
  }

  async function choose() {
    const opened = await pickSpreadsheet()
      .then(
        picked =>
          picked &&
          open({ ...picked, read: once(picked.read) }, (file?.turn ?? 0) + 1),
      )
      .catch(() => refused('exchange.unreadable'));
    if (!opened || opened.ok) return;
    if (file) announce(opened);
    else setProblem(refusalText(opened.refusal));
  }

  async function start(job: ImportJob, from = NOT_STARTED) {
    going.current = true;
    const show = (progress: ImportProgress) => {
      setRun({ ...job, state: 'running', progress, problem: null });
      return going.current;
    };
    show(from);
    const { progress, refusal } = await sendImport(job.batch, {
      from,
      send: batch => call('exchange.import', batch),
      onProgress: show,
    });
    const total = job.batch.rows.length;
    const state = progress.sent === total ? 'done' : 'stopped';
    setRun({
      ...job,
      state,
      progress,
      problem: refusal && refusalText(refusal),
    });
    if (onScreen.current) return;

    const sent = progress.sent - progress.refused.length;
    toast(
      dotted(
        t(`exchange.import.run.${state}`),
        t('exchange.import.run.progress', { sent, total }),
      ),
      { tone: sent === total ? 'green' : 'red' },
    );
  }

  return {
    file,
    problem,
    run,
    limits: { rows: importLimits.rows, megabytes: importLimits.fileMegabytes },
    choose,
    start,
    stop: () => void (going.current = false),
    resume: () => run && void start(run, run.progress),
    saveTemplate: () =>
      saveCsv(
        t('exchange.import.start.templateFile', { context: kind }),
        templateTable(kind),
      ),
  };
}

export function useSaveFindings() {
  const saveCsv = useSaveCsv();
  const columns = ['line', 'column', 'cause'] as const;
  return (title: string, findings: WordedFinding[]) =>
    saveCsv(title, [
      columns.map(column => t(`exchange.import.findingColumns.${column}`)),
      ...findings.map(finding => columns.map(column => finding[column])),
    ]);
}
