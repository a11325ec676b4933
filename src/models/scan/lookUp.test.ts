import { findByCode, findByTyping, labelledAmong } from './lookUp';

const asset = (tag, stickerCode = null) => ({
  id: tag,
  tag,
  name: 'Pump',
  qrCode: `code-of-${tag}`,
  stickerCode,
});
const labelled = labelledAmong(
  [asset('P-7', 'ACME 00417'), asset('A-12'), asset('A1-2'), asset('#')],
  [{ id: 'bay', name: 'Bay 3', qrCode: 'code-of-bay', archived: false }],
);

test.each([
  ['code-of-P-7', 'P-7'],
  ['code-of-bay', 'bay'],
  ['acme 00417\n', 'P-7'],
  ['P-7', undefined],
  ['code-of-another-company', undefined],
  ['', undefined],
])('the code %j opens %s', (code, id) => {
  expect(findByCode(labelled, code)?.id).toBe(id);
});

test.each([
  [' p-7 ', 'P-7'],
  ['p7', 'P-7'],
  ['P–7', 'P-7'],
  ['a1-2', 'A1-2'],
  ['a12', undefined],
  ['code-of-bay', 'bay'],
  ['--', undefined],
])('typing %j finds %s', (typed, id) => {
  expect(findByTyping(labelled, typed)?.id).toBe(id);
});
