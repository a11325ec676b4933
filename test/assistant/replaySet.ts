import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

const words = z.string().trim();
const assetRow = z.object({
  tag: words.min(1),
  name: words.min(1),
  category: words.default(''),
  department: words.default(''),
  location: words.default(''),
});
const historyRow = z.object({
  date: words.default(''),
  tag: words,
  text: words,
});
const messageRow = z.object({
  id: z.union([z.string(), z.number()]),
  text: z.string(),
  assetTags: z.array(z.string()).nullish(),
  intent: z.string().nullish(),
  priorities: z.array(z.string()).nullish(),
  source: z.string().nullish(),
});

export type AssetRow = z.infer<typeof assetRow>;
export type HistoryRow = z.infer<typeof historyRow>;
export type MessageRow = z.infer<typeof messageRow>;

function textOf(file: string) {
  if (!existsSync(file)) throw new Error(`${file} is missing.`);
  return readFileSync(file, 'utf8').trim();
}

const checked = <Row>(
  file: string,
  schema: z.ZodType<Row>,
  rows: (() => unknown)[],
) =>
  rows.map((row, at) => {
    try {
      return schema.parse(row());
    } catch (error) {
      const why =
        error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${file}, record ${at + 1}: ${why}`);
    }
  });

function csvRows<Row>(file: string, schema: z.ZodType<Row>) {
  const { data } = Papa.parse(textOf(file), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
  });
  return checked(
    file,
    schema,
    data.map(row => () => row),
  );
}

/** Reads a folder's register.csv, intake.jsonl and, if it has one, history.csv. */
export function readReplaySet(folder: string) {
  const history = path.join(folder, 'history.csv');
  const intake = path.join(folder, 'intake.jsonl');
  const lines = textOf(intake)
    .split('\n')
    .filter(line => line.trim());
  return {
    assets: csvRows(path.join(folder, 'register.csv'), assetRow),
    history: existsSync(history) ? csvRows(history, historyRow) : [],
    messages: checked(
      intake,
      messageRow,
      lines.map(line => () => JSON.parse(line)),
    ),
  };
}
