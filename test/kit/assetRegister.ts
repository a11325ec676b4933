const KINDS = [
  'Infusion pump',
  'Câmara fria',
  'Air handler',
  'Patient monitor',
];
const DEPARTMENTS = [
  'Intensive care',
  'Kitchen',
  'Surgery',
  'Radiology',
  'Ward B',
];

/** A hospital's register as CSV, with other systems' column names. */
export const assetRegister = (count: number) =>
  [
    'Asset Tag,Item Name,Asset Type,Department,Location Name,Serial Number,Purchase Date',
    ...Array.from({ length: count }, (_, index) =>
      [
        String(index + 1).padStart(5, '0'),
        `${KINDS[index % 4]} ${index + 1}`,
        KINDS[index % 4],
        DEPARTMENTS[index % 5],
        `Block ${'ABC'[index % 3]} > Room ${(index % 10) + 1}`,
        `SN${70_000 + index}`,
        `${(index % 28) + 1}/${(index % 12) + 1}/${2010 + (index % 15)}`,
      ].join(),
    ),
  ].join('\r\n');
