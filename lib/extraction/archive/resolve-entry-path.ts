/** Resolves a relative or root-relative `reference` that appears in the entry at `sourcePath`. */
export function resolveEntryPath(sourcePath: string, reference: string): string {
  const segments = reference.startsWith('/') ? [] : sourcePath.split('/').slice(0, -1);
  for (const segment of reference.split('#')[0].split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}
