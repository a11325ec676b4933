import fc from 'fast-check';
import { fileFields } from './attaching';
import { checkFile } from './checkFile';
import { typeNamed } from './fileTypes';

function verdict(name, facts = {}) {
  const result = checkFile({
    name,
    mime: '',
    size: 1,
    seconds: null,
    ...facts,
  });
  return result.ok ? result.value.name : result.refusal.code;
}

test.each([
  ['a.jpg', { size: 26_214_400 }, 'a.jpg'],
  ['a.jpg', { size: 26_214_401 }, 'media.tooBig'],
  ['a.pdf', { size: 26_214_400 }, 'a.pdf'],
  ['a.docx', { size: 26_214_401 }, 'media.tooBig'],
  ['a.mp4', { size: 104_857_600, seconds: 60 }, 'a.mp4'],
  ['a.mp4', { size: 104_857_601, seconds: 1 }, 'media.tooBig'],
  ['a.mov', { seconds: 60.04 }, 'a.mov'],
  ['a.mov', { seconds: 61 }, 'media.tooLong'],
  ['a.mov', {}, 'media.unknownLength'],
  ['a.png', { size: 0 }, 'media.empty'],
])('the limits are inclusive: %s %j gives %s', (name, facts, expected) => {
  expect(verdict(name, facts)).toBe(expected);
});

test.each([
  ['page.html', 'text/html', 'media.wrongType'],
  ['logo.svg', 'image/svg+xml', 'media.wrongType'],
  ['manual.pdf.exe', '', 'media.wrongType'],
  ['page.html', 'image/png', 'page.html.png'],
  ['IMG_0042.JPG', 'image/jpg', 'IMG_0042.jpg'],
  ['Scan 14', 'application/pdf', 'Scan 14.pdf'],
  ['a/b\\c.xlsx', '', 'a b c.xlsx'],
  ['', 'image/png', 'photo.png'],
])('%j of type %j gives %s', (name, mime, expected) => {
  expect(verdict(name, { mime })).toBe(expected);
});

test('any name comes out fit to send, true to its type, and unchanged by the server’s check', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.constantFrom('', '.html', '.PDF', '.csv', ' .png '),
      (stem, ending) => {
        const { value } = checkFile({
          name: stem + ending,
          mime: 'image/png',
          size: 1,
          seconds: null,
        });
        const sent = fileFields.parse({ ...value, attachmentId: 'a' });
        expect(typeNamed(value.name).mime).toBe(value.mime);
        expect(checkFile(sent).value).toEqual(value);
      },
    ),
    { seed: 7 },
  );
});
