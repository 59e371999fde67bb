/** A child process. Arguments: rootDirectory, the file to import, and the progress at which to die. */
import { createNodeServices } from '@/dev/node/create-node-services';
import { createIncomingFile } from '@/dev/node/node-file-store';
import { createStandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { importFiles } from '@/lib/importing/import-files';
import { listLibraries } from '@/lib/libraries/library-operations';
import { startRuntime } from '@/lib/runtime/runtime';

async function importUntilKilled([rootDirectory, sourcePath, fatalProgress]: string[]) {
  const runtime = await startRuntime(
    createNodeServices(rootDirectory, createStandInOptionsStore()),
  );
  runtime.events.on('importProgressed', ({ progress }) => {
    if (progress >= Number(fatalProgress)) process.kill(process.pid, 'SIGKILL');
  });
  const [library] = await listLibraries(runtime);
  await importFiles(runtime, library.id, [createIncomingFile(sourcePath)]);
}

void importUntilKilled(process.argv.slice(2));
