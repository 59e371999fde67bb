import committedCatalog from '@/assets/licenses/licenses.json';
import { createLicenseCatalog } from '@/scripts/licenses/create-license-catalog';

test('equals the committed catalog, which `npm run build:licenses` rewrites', () => {
  expect(createLicenseCatalog()).toEqual(committedCatalog);
});

test('includes a transitive runtime dependency', () => {
  expect(createLicenseCatalog().works.map((work) => work.name)).toContain('scheduler');
});

test('excludes a build tool', () => {
  expect(createLicenseCatalog().works.map((work) => work.name)).not.toContain('@expo/cli');
});
