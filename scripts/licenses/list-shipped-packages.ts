import { readFileSync } from 'node:fs';

interface LockEntry {
  /** Set only when the package is installed under an alias. */
  name?: string;
  license?: string;
  dependencies?: Record<string, string>;
}

export interface ShippedPackage {
  name: string;
  licenseName: string;
  directory: string;
}

/** Dependencies of runtime packages that run only on the build machine or in development builds. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$|dom-webview$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^expo-(build-properties|dev-client|modules-autolinking)$/,
  /^(commander|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Walks the lock file from the app's `dependencies`, skipping build tools. */
export function listShippedPackages(): ShippedPackage[] {
  const entries: Record<string, LockEntry> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const packagesByDirectory = new Map<string, ShippedPackage>();

  function addDependencies(parentDirectory: string): void {
    for (const dependencyName of Object.keys(entries[parentDirectory].dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(dependencyName))) continue;
      const directory = resolvePackageDirectory(entries, parentDirectory, dependencyName);
      if (packagesByDirectory.has(directory)) continue;
      const { name = dependencyName, license = 'See text' } = entries[directory];
      packagesByDirectory.set(directory, { name, licenseName: license, directory });
      addDependencies(directory);
    }
  }

  addDependencies('');
  return [...packagesByDirectory.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

/** Follows Node's lookup: the nearest `node_modules` directory first. */
function resolvePackageDirectory(
  entries: Record<string, LockEntry>,
  parentDirectory: string,
  packageName: string,
): string {
  const segments = parentDirectory.split('/').filter(Boolean);
  for (let length = segments.length; length >= 0; length--) {
    const directory = [...segments.slice(0, length), 'node_modules', packageName].join('/');
    if (directory in entries) return directory;
  }
  throw new Error(`package-lock.json has no ${packageName} for "${parentDirectory}"`);
}
