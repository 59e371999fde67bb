import fc from 'fast-check';

import { isSingleSegment, sanitizeDriveName } from '@/lib/drive/drive-names';

it.each([
  ['Lease (signed) 50%.pdf', 'Lease (signed) 50%.pdf'],
  ['Meeting 10:30?.m4a', 'Meeting 10_30_.m4a'],
  ['../../secret.txt', '_._.._secret.txt'],
  ['.gitignore', '_gitignore'],
  ['Cafe\u0301.txt', 'Caf\u00e9.txt'],
])('turns %s into %s', (name, expectedName) => {
  expect(sanitizeDriveName(name)).toBe(expectedName);
});

it('turns any name into one segment that leaves room for a copy number', () => {
  const names = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(names, (name) => {
      const driveName = sanitizeDriveName(`${name}.pdf`);
      return isSingleSegment(driveName) && Buffer.byteLength(`${driveName} (1000)`) <= 255;
    }),
    { seed: 1 },
  );
});
