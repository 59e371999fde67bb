import type { Services } from '@/lib/services/services';
import type { SqlConnection } from '@/lib/services/sqlite-driver';

/**
 * `failure`: one operation fails. `fullDisk`: it and every later one that needs space fails.
 * `crash`: it and every later one fails, so the process can record and clean up nothing.
 */
export type FaultKind = 'failure' | 'fullDisk' | 'crash';

const FILE_OPERATIONS = [
  'copyIncomingFile',
  'releaseIncomingFile',
  'readBytes',
  'getByteCount',
  'hashFile',
  'deleteFile',
  'getFreeByteCount',
];
const DRIVE_OPERATIONS = [
  'listEntries',
  'uploadFile',
  'downloadFile',
  'readText',
  'writeText',
  'deleteEntry',
];
const DATABASE_WRITES = ['runStatement', 'executeScript'];
const FILE_WRITES = ['copyIncomingFile', 'uploadFile', 'downloadFile', 'writeText'];

/** Counts database writes and file operations, and fails from a chosen one. */
export class FaultInjector {
  /** A description of the operation at which the fault began. Null until then. */
  firstFailedOperation: string | null = null;
  private remainingOperationCount = Infinity;

  constructor(private readonly faultKind: FaultKind) {}

  failAfter(operationCount: number) {
    this.remainingOperationCount = operationCount;
  }

  wrapServices(services: Services): Services {
    const { fileStore, driveDirectory, sqliteDriver } = services;
    return {
      ...services,
      fileStore: this.wrapMethods(fileStore, FILE_OPERATIONS),
      driveDirectory: this.wrapMethods(driveDirectory, DRIVE_OPERATIONS),
      sqliteDriver: {
        ...sqliteDriver,
        openUserDatabase: async (): Promise<SqlConnection> =>
          this.wrapMethods(await sqliteDriver.openUserDatabase(), DATABASE_WRITES),
      },
    };
  }

  private wrapMethods<Service extends object>(service: Service, methodNames: string[]): Service {
    const wrappedMethods = methodNames.map((methodName) => {
      const method = Reflect.get(service, methodName) as (...args: unknown[]) => Promise<unknown>;
      const wrappedMethod = async (...args: unknown[]) => {
        if (!this.shouldFail(methodName, args[0])) return method(...args);
        // A file write that reports a failure may still have created its file.
        if (FILE_WRITES.includes(methodName) && this.faultKind === 'failure') await method(...args);
        throw new Error(this.getErrorMessage(methodName));
      };
      return [methodName, wrappedMethod];
    });
    return { ...service, ...Object.fromEntries(wrappedMethods) };
  }

  private shouldFail(methodName: string, firstArgument: unknown) {
    const needsSpace = [...DATABASE_WRITES, ...FILE_WRITES].includes(methodName);
    if (firstArgument === 'ROLLBACK' || (this.faultKind === 'fullDisk' && !needsSpace)) {
      return false;
    }
    if (this.firstFailedOperation !== null) return this.faultKind !== 'failure';
    if (this.remainingOperationCount-- > 0) return false;
    this.firstFailedOperation = `${methodName}(${JSON.stringify(firstArgument)})`;
    return true;
  }

  private getErrorMessage(methodName: string) {
    if (this.faultKind !== 'fullDisk') return 'Injected I/O error';
    return DATABASE_WRITES.includes(methodName) ? 'database or disk is full' : 'ENOSPC';
  }
}
