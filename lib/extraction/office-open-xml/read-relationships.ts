import { resolveEntryPath } from '@/lib/extraction/archive/resolve-entry-path';
import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { mapXmlElements } from '@/lib/extraction/xml/read-xml-elements';

export interface Relationship {
  id: string;
  /** The last segment of the type URI, which is the same in transitional and strict files. */
  type: string;
  partPath: string;
}

/** Lists the parts that the part at `sourcePath` refers to. The package itself has an empty path. */
export function readRelationships(
  archive: ZipArchive,
  sourcePath: string,
): Promise<Relationship[]> {
  const fileName = sourcePath.slice(sourcePath.lastIndexOf('/') + 1);
  const entryPath = resolveEntryPath(sourcePath, `_rels/${fileName}.rels`);
  return mapXmlElements(archive, entryPath, ['Relationship'], ({ attributes }) => {
    const { Id: id, Type: typeUri = '', Target: target = '' } = attributes;
    return {
      id,
      type: typeUri.slice(typeUri.lastIndexOf('/') + 1),
      partPath: resolveEntryPath(sourcePath, target),
    };
  });
}

export function findPartPath(relationships: Relationship[], type: string): string | undefined {
  return relationships.find((relationship) => relationship.type === type)?.partPath;
}

export function getPartPathById(relationships: Relationship[], id: string | undefined): string {
  const relationship = relationships.find((candidate) => candidate.id === id);
  if (!relationship) throw new Error(`No relationship has id ${id}`);
  return relationship.partPath;
}
