/** Path-based access to the browser's origin private file system. */

async function openDirectory(directoryPath: string): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of directoryPath.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  return directory;
}

export async function listHandles(directoryPath: string): Promise<FileSystemHandle[]> {
  const handles: FileSystemHandle[] = [];
  for await (const handle of (await openDirectory(directoryPath)).values()) handles.push(handle);
  return handles;
}

export async function readFile(filePath: string): Promise<File> {
  const { directory, name } = await openParent(filePath);
  return (await directory.getFileHandle(name)).getFile();
}

/** Replaces the file atomically. */
export async function writeFile(
  filePath: string,
  content: FileSystemWriteChunkType,
): Promise<void> {
  const { directory, name } = await openParent(filePath);
  const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
  await stream.write(content);
  await stream.close();
}

/** Deletes a file or an empty directory. Succeeds when `entryPath` does not exist. */
export async function deleteEntry(entryPath: string): Promise<void> {
  const { directory, name } = await openParent(entryPath);
  await directory.removeEntry(name).catch(ignoreNotFound);
}

export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function openParent(
  entryPath: string,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const nameOffset = entryPath.lastIndexOf('/') + 1;
  return {
    directory: await openDirectory(entryPath.slice(0, nameOffset)),
    name: entryPath.slice(nameOffset),
  };
}
