import { getNameKey } from '@/lib/drive/drive-names';
import type { TimerSource } from '@/lib/services/clock';
import {
  DIRECTORY_MIME_TYPE,
  getContentResolverModule,
  type ContentDescription,
} from '@/modules/content-resolver';
import { splitPath } from '@/platform/files/paths';
import { pollValue } from '@/platform/poll-value';

const LISTING_TIMEOUT_MS = 15_000;

// With any other type, a provider appends that type's extension to the name.
const FILE_MIME_TYPE = 'application/octet-stream';

/** A file has this name while it is written, so an interruption leaves the old content intact. */
const PARTIAL_FILE_NAME = 'ibid-upload.partial';

/** Paths over the Storage Access Framework, which addresses documents only by opaque URIs. */
export class DocumentTree {
  private readonly resolver = getContentResolverModule();

  constructor(
    private readonly rootUri: string,
    private readonly clock: TimerSource,
  ) {}

  /** Returns no documents when `path` does not exist. */
  async listDocuments(path: string): Promise<ContentDescription[]> {
    let children = await this.listChildren(this.rootUri);
    for (const name of listSegments(path)) {
      const directory = findDirectory(children, name);
      if (!directory) return [];
      children = await this.listChildren(directory.uri);
    }
    return children.filter((child) => child.name !== PARTIAL_FILE_NAME);
  }

  async readFile(path: string, destinationUri: string): Promise<void> {
    const file = await this.findDocument(path);
    if (!file) throw new Error('path does not exist in the document tree');
    await this.resolver.copyContent(file.uri, destinationUri);
  }

  async writeFile(path: string, sourceUri: string): Promise<void> {
    const { directory, name } = splitPath(path);
    const directoryUri = await this.createDirectories(directory);
    const siblings = await this.listChildren(directoryUri);
    await this.deleteByName(siblings, PARTIAL_FILE_NAME);

    const uri = await this.resolver.createDocument(directoryUri, PARTIAL_FILE_NAME, FILE_MIME_TYPE);
    try {
      await this.resolver.copyContent(sourceUri, uri);
    } catch (error) {
      // The next write deletes the file if this fails too, which must not mask `error`.
      await this.resolver.deleteDocument(uri).catch(() => undefined);
      throw error;
    }
    await this.deleteByName(siblings, name);
    await this.resolver.renameDocument(uri, name);
  }

  async deleteDocument(path: string): Promise<void> {
    const document = await this.findDocument(path);
    if (!document) return;
    // Deletion is recursive, and a directory can hold files that the user put there.
    const isDirectory = document.mimeType === DIRECTORY_MIME_TYPE;
    const entryCount = isDirectory ? (await this.listDocuments(path)).length : 0;
    if (entryCount > 0) throw new Error(`path is a directory with ${entryCount} entries`);
    await this.resolver.deleteDocument(document.uri);
  }

  private async findDocument(path: string): Promise<ContentDescription | undefined> {
    const { directory, name } = splitPath(path);
    return (await this.listDocuments(directory)).find((document) => document.name === name);
  }

  /** Returns the URI of the directory at `path`. */
  private async createDirectories(path: string): Promise<string> {
    let uri = this.rootUri;
    for (const name of listSegments(path)) {
      const directory = findDirectory(await this.listChildren(uri), name);
      uri = directory?.uri ?? (await this.resolver.createDocument(uri, name, DIRECTORY_MIME_TYPE));
    }
    return uri;
  }

  private async deleteByName(documents: ContentDescription[], name: string): Promise<void> {
    const document = documents.find((candidate) => candidate.name === name);
    if (document?.mimeType === DIRECTORY_MIME_TYPE) throw new Error('name refers to a directory');
    if (document) await this.resolver.deleteDocument(document.uri);
  }

  /** A partial listing would make existing files look deleted, so it is never returned. */
  private async listChildren(directoryUri: string): Promise<ContentDescription[]> {
    const listing = await pollValue({
      clock: this.clock,
      timeoutMs: LISTING_TIMEOUT_MS,
      readValue: () => this.resolver.listChildren(directoryUri),
      isDone: ({ isComplete }) => isComplete,
    });
    if (listing.isComplete) return listing.children;
    throw new Error(`The directory listing was incomplete after ${LISTING_TIMEOUT_MS} ms`);
  }
}

/** A provider that ignores case would create `Ibid (1)` beside an existing `ibid`. */
function findDirectory(
  children: ContentDescription[],
  name: string,
): ContentDescription | undefined {
  const candidates = children.filter(
    (child) =>
      child.mimeType === DIRECTORY_MIME_TYPE && getNameKey(child.name) === getNameKey(name),
  );
  return candidates.find((child) => child.name === name) ?? candidates[0];
}

function listSegments(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}
