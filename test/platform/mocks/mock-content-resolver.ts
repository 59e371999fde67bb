import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createCodedError } from './mock-emitter';

interface ProviderDocument {
  uri: string;
  parentUri: string | null;
  name: string;
  mimeType: string;
  content: Buffer;
  modifiedAtMs: number | null;
}

/** A cloud document provider: URIs are opaque, and siblings can share a name. */
export class MockContentResolver {
  isGranted = true;
  isLoading = false;
  private readonly documents = new Map<string, ProviderDocument>();
  private revisionCount = 0;

  addDocument(name: string, mimeType: string, parentUri: string | null = null, text = '') {
    const uri = `content://com.example.drive/document/${++this.revisionCount}`;
    const content = Buffer.from(text);
    this.documents.set(uri, { uri, parentUri, name, mimeType, content, modifiedAtMs: null });
    return uri;
  }

  listAllNames() {
    return [...this.documents.values()].map((document) => document.name);
  }

  async describeContent(uri: string) {
    const { name, mimeType, content, modifiedAtMs } = this.getDocument(uri);
    return { uri, name, mimeType, modifiedAtMs, byteCount: content.length };
  }

  describeTreeRoot = (treeUri: string) => this.describeContent(treeUri);

  async listChildren(directoryUri: string) {
    if (this.isLoading) return { children: [], isComplete: false };
    const children = [...this.documents.values()]
      .filter((document) => document.parentUri === directoryUri)
      .map((document) => this.describeContent(document.uri));
    return { children: await Promise.all(children), isComplete: true };
  }

  copyContent = jest.fn(async (sourceUri: string, destinationUri: string) => {
    const content = sourceUri.startsWith('file:')
      ? fs.readFileSync(fileURLToPath(sourceUri))
      : this.getDocument(sourceUri).content;
    if (destinationUri.startsWith('file:')) {
      fs.writeFileSync(fileURLToPath(destinationUri), content);
    } else {
      const modifiedAtMs = ++this.revisionCount;
      Object.assign(this.getDocument(destinationUri), { content, modifiedAtMs });
    }
  });

  async createDocument(directoryUri: string, name: string, mimeType: string) {
    return this.addDocument(name, mimeType, directoryUri);
  }

  async renameDocument(uri: string, name: string) {
    this.getDocument(uri).name = name;
    return uri;
  }

  async deleteDocument(uri: string) {
    for (const child of (await this.listChildren(uri)).children) {
      await this.deleteDocument(child.uri);
    }
    this.documents.delete(uri);
  }

  private getDocument(uri: string) {
    const document = this.documents.get(uri);
    if (!document || !this.isGranted) throw createCodedError('ERR_UNEXPECTED');
    return document;
  }
}
