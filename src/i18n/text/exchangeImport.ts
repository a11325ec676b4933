import type { ProblemCause, RemarkCause } from '@models/exchange/problems';
import type { Wording } from '../wording';

export const importText = {
  title: 'Import',
  title_assets: 'Import assets',
  title_stock: 'Import stock',
  reason: 'Imported from a file',
  start: {
    title: 'Bring in your spreadsheet',
    body_assets:
      'Each row needs a tag and a name. You check the result before anything is saved.',
    body_stock:
      'Each row needs a SKU and a name. You check the result before anything is saved.',
    choose: 'Choose a file',
    template: 'Get a template',
    templateFile_assets: 'Assets template',
    templateFile_stock: 'Stock template',
    formats: 'CSV or Excel (.xlsx)',
    formatsDetail: 'Up to {{rows, number}} rows and {{megabytes}} MB',
    columns: 'Your own column names',
    columnsDetail: 'Matched for you, and yours to change',
    again: 'Safe to run again',
    againDetail: 'Nothing is ever added twice',
  },
  offline: 'Importing needs a connection. You can check the file meanwhile.',
  another: 'Other file',
  action_assets_one: 'Import 1 asset',
  action_assets: 'Import {{count, number}} assets',
  action_stock_one: 'Import 1 item',
  action_stock: 'Import {{count, number}} items',
  counts: {
    fresh: 'New',
    known: 'Already here',
    bad: 'Left out',
    created: 'Added',
    updated: 'Updated',
  },
  sheet: 'Sheet',
  noKey_tag: 'Under Columns, choose the one that holds each asset’s tag.',
  noKey_sku: 'Under Columns, choose the one that holds each item’s SKU.',
  update_one: 'Update the 1 that differs from the file',
  update: 'Update the {{count, number}} that differ from the file',
  updateHint_assets:
    'Blank cells change nothing. Departments and locations change only by transfer.',
  updateHint_stock:
    'Blank cells change nothing. A different quantity is booked as a count.',
  newPlaces: {
    department_one: '1 department will be added',
    department: '{{count, number}} departments will be added',
    location_one: '1 location will be added',
    location: '{{count, number}} locations will be added',
  },
  questions: {
    dayOrder: 'Which date is “{{text}}”?',
    decimalMark: 'Which number is “{{text}}”?',
    hint: 'The file does not show it. Your answer goes for every cell like this.',
    whole: '{{figure}}',
    fraction: 'About {{figure}}',
  },
  firstRows: 'The first new rows',
  minimum: 'minimum {{figure}}',
  problems: 'Rows left out',
  problemsHint: 'Fix them in the file and import it again, now or later.',
  remarks: 'Good to know',
  remarksHint: 'These cells are not taken exactly as written.',
  saveFindings: 'Save the list of all {{count, number}}',
  findingColumns: { line: 'Row', column: 'Column', cause: 'What is wrong' },
  row: 'Row {{line}}',
  cell: 'Row {{line}}, {{column}}',
  columns: {
    title: 'Columns',
    hint: 'Where each detail is in your file',
    none: 'Not in the file',
    unnamed: 'Column {{position}}',
    unused: 'Not imported: {{names}}',
  },
  defaults: {
    title: 'Where the file is blank',
    hint: 'New records get these',
    labels: {
      department: 'Default department',
      location: 'Default location',
      unit: 'Default unit',
    },
    department: 'General',
    location: 'Main site',
    unit: 'pcs',
  },
  run: {
    running: 'Importing',
    runningBody: 'Keep the app open until it is done.',
    stopped: 'The import has stopped',
    stoppedBody: 'What was saved stays. Carrying on adds nothing twice.',
    done: 'Import finished',
    doneBody_assets: 'Each new asset has its own QR code and transfer log.',
    doneBody_stock: 'The quantities are booked in each item’s ledger.',
    progress: '{{sent, number}} of {{total, number}} rows',
    stop: 'Stop',
    resume: 'Carry on',
    labels: 'Print labels',
    open_assets: 'See assets',
    open_stock: 'See stock',
  },
  causes: {
    required: 'This is required, and it is blank.',
    repeated: '“{{text}}” is also in row {{figure}}.',
    tooLong: '“{{text}}” is longer than {{figure}} characters.',
    shortened:
      'The spreadsheet has cut this code down to “{{text}}”. Format the column as text and enter it again.',
    formulaError:
      '“{{text}}” is left by a formula that failed. Fix it, or clear the cell.',
    notNumber: '“{{text}}” is not a number.',
    unclearNumber:
      '“{{text}}” is ambiguous: its mark could be for thousands or for decimals.',
    negative: '“{{text}}” is below zero.',
    tooBig: '“{{text}}” is too large.',
    notDate: '“{{text}}” is not a date. Write it like 2024-01-31.',
    unclearDate:
      '“{{text}}” is ambiguous: the day or the month could come first.',
    extraCells:
      'It has more cells than the header, from “{{text}}” on. Put quotes around text that holds the separator.',
    unclearPlace:
      'Several locations are called “{{text}}”. Add the one around it, like Building > {{text}}.',
    archivedPlace: '“{{text}}” is archived. Restore it, or name another.',
    unknownPlace:
      '“{{text}}” does not exist, and your profile cannot add it. Ask an admin.',
    badPath:
      '“{{text}}” cannot be a location: a name in it is blank or too long, or it has too many levels.',
    stickerTaken: '“{{text}}” is already on another asset.',
    unitFixed: 'Orders have used this item, so its unit stays “{{text}}”.',
    rounded: '“{{text}}” is rounded to {{figure}}.',
    guessedLetters:
      'If the letters of “{{text}}” look wrong, save the file as CSV UTF-8 or .xlsx and choose it again.',
    placeKept:
      'The asset stays where it is. To put it in “{{text}}”, transfer or move it.',
    lifecycleKept:
      'The asset keeps its status. Retire or reinstate it from its own screen.',
  } satisfies Wording<ProblemCause | RemarkCause>,
};
