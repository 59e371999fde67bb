import { listDocuments } from '@/lib/database/document-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { splitFileName } from '@/lib/documents/file-names';
import type { Library } from '@/lib/libraries/library';
import { listLibraries } from '@/lib/libraries/library-operations';
import type { AppContext } from '@/lib/runtime/app-context';

import { findByReference } from './find-by-reference';
import type { Link } from './parse-link';

export interface LinkTarget {
  library: Library;
  /** The documents that the link names, or null when it names none. */
  documents: LibraryDocument[] | null;
}

type LinkResolution =
  | { kind: 'resolved'; target: LinkTarget }
  /** The user chooses one of `targets`. */
  | { kind: 'ambiguous' | 'unknownLibrary'; targets: LinkTarget[] }
  | { kind: 'unknownDocument' }
  | { kind: 'noLibraries' };

/** Finds the library and the documents that `link` names. It only reads. */
export async function resolveLink(
  context: AppContext,
  { libraryReference, documentReference }: Pick<Link, 'libraryReference' | 'documentReference'>,
): Promise<LinkResolution> {
  const libraries = await listLibraries(context);
  if (libraries.length === 0) return { kind: 'noLibraries' };

  const namedLibraries =
    libraryReference === null
      ? libraries
      : findByReference(libraries, libraryReference, (library) => library.name);
  const isLibraryUnknown = namedLibraries.length === 0;
  const candidates = isLibraryUnknown ? libraries : namedLibraries;
  const targets = await listTargets(context, candidates, documentReference);

  if (targets.length === 0) return { kind: 'unknownDocument' };
  if (isLibraryUnknown) return { kind: 'unknownLibrary', targets };
  if (targets.length > 1) return { kind: 'ambiguous', targets };
  return { kind: 'resolved', target: targets[0] };
}

async function listTargets(
  context: AppContext,
  libraries: Library[],
  documentReference: string | null,
): Promise<LinkTarget[]> {
  if (documentReference === null) return libraries.map((library) => ({ library, documents: null }));

  const targets: LinkTarget[] = [];
  for (const library of libraries) {
    const libraryDocuments = await listDocuments(context.database, library.id);
    const documents = findDocuments(libraryDocuments, documentReference);
    if (documents.length > 0) targets.push({ library, documents });
  }
  return targets;
}

/** A spoken file name has no extension. */
function findDocuments(documents: LibraryDocument[], reference: string): LibraryDocument[] {
  const matches = findByReference(documents, reference, ({ fileName }) => fileName);
  if (matches.length > 0) return matches;
  return findByReference(documents, reference, ({ fileName }) => splitFileName(fileName).stem);
}
