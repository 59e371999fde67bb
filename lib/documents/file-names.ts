const EXTENSION_PATTERN = /\.[a-z0-9]{1,12}$/i;

/** `extension` includes its dot, and is empty for names such as `Makefile` and `.gitignore`. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extensionIndex = fileName.search(EXTENSION_PATTERN);
  if (extensionIndex <= 0) return { stem: fileName, extension: '' };
  return { stem: fileName.slice(0, extensionIndex), extension: fileName.slice(extensionIndex) };
}

/** Returns the first of `a.pdf`, `a (2).pdf`, `a (3).pdf`… for which `isNameTaken` is false. */
export async function findUnusedName(
  fileName: string,
  isNameTaken: (candidateName: string) => boolean | Promise<boolean>,
): Promise<string> {
  const { stem, extension } = splitFileName(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; await isNameTaken(candidateName); copyNumber++) {
    candidateName = `${stem} (${copyNumber})${extension}`;
  }
  return candidateName;
}

/** A FileStore path takes only the extension from `fileName`, which is untrusted and private. */
export function createFilePath(uuid: string, fileName: string): string {
  return uuid + splitFileName(fileName).extension.toLowerCase();
}
