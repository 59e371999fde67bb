import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listShippedPackages, type ShippedPackage } from './list-shipped-packages';

interface WorkSummary {
  name: string;
  category: 'font' | 'icons' | 'lexicon' | 'parser' | 'package';
  attribution: string;
}

/** Many packages share one text, so each distinct text is stored once. */
interface LicenseCatalog {
  works: (WorkSummary & { textIndex: number })[];
  texts: string[];
}

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts';
const TEXT_DIRECTORY = 'scripts/licenses';

/** Works that ship inside a package or the lexicon under a license of their own. */
const EMBEDDED_WORKS: (WorkSummary & { textPath: string })[] = [
  {
    name: 'Archivo',
    category: 'font',
    attribution: 'SIL Open Font License 1.1',
    textPath: `${FONT_DIRECTORY}/archivo/LICENSE_FONT`,
  },
  {
    name: 'Inter',
    category: 'font',
    attribution: 'SIL Open Font License 1.1',
    textPath: `${FONT_DIRECTORY}/inter/LICENSE_FONT`,
  },
  {
    name: 'Material Icons',
    category: 'icons',
    attribution: 'Google · Apache-2.0',
    textPath: `${TEXT_DIRECTORY}/apache-2.0.txt`,
  },
  {
    name: 'GloVe',
    category: 'lexicon',
    attribution: 'Stanford University · PDDL-1.0',
    textPath: `${TEXT_DIRECTORY}/glove.txt`,
  },
  {
    name: 'WordNet 3.1',
    category: 'lexicon',
    attribution: 'Princeton · WordNet License',
    textPath: `${TEXT_DIRECTORY}/wordnet.txt`,
  },
  {
    name: 'PDF.js',
    category: 'parser',
    attribution: 'Mozilla · Apache-2.0',
    textPath: `${TEXT_DIRECTORY}/apache-2.0.txt`,
  },
  {
    name: 'CMap Resources',
    category: 'parser',
    attribution: 'Adobe · BSD-3-Clause',
    textPath: 'node_modules/pdfjs-dist/cmaps/LICENSE',
  },
];

export function createLicenseCatalog(): LicenseCatalog {
  const embeddedWorks = EMBEDDED_WORKS.map(({ textPath, ...work }) => ({
    ...work,
    text: readLicenseText(textPath),
  }));
  // A package that is installed in several versions is listed once.
  const packagesByName = new Map(
    listShippedPackages().map((shippedPackage) => [shippedPackage.name, shippedPackage]),
  );
  const works = [...embeddedWorks, ...[...packagesByName.values()].map(readPackageLicense)];
  const texts = [...new Set(works.map((work) => work.text))];
  return {
    works: works.map(({ text, ...work }) => ({ ...work, textIndex: texts.indexOf(text) })),
    texts,
  };
}

function readPackageLicense({
  name,
  licenseName,
  directory,
}: ShippedPackage): WorkSummary & { text: string } {
  const text = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e(-mit)?|copying|notice)(\.(md|txt))?$/i.test(fileName))
    .sort()
    .map((fileName) => readLicenseText(path.join(directory, fileName)))
    .join('\n\n');
  return {
    name,
    category: 'package',
    attribution: licenseName,
    text: text || `Published under the ${licenseName} license.`,
  };
}

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .replace(/(\w-)\r?\n *(?=\w)/g, '$1')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}
