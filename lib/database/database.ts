import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';

/** One connection whose statements and transactions run strictly in turn. */
export interface Database extends SqlConnection {
  /** `operation` must use `transaction`: a call on the Database itself would deadlock. */
  runTransaction<Value>(operation: (transaction: SqlExecutor) => Promise<Value>): Promise<Value>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    runTransaction: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
    closeConnection: () => mutex.runExclusive(() => connection.closeConnection()),
  };
}

export async function selectFirstRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row | null> {
  const rows = await executor.selectRows<Row>(sql, parameters);
  return rows[0] ?? null;
}

export async function hasRows(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<boolean> {
  return (await selectFirstRow(executor, `${sql} LIMIT 1`, parameters)) !== null;
}

async function runTransaction<Value>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Value>,
): Promise<Value> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const value = await operation(connection);
    await connection.executeScript('COMMIT');
    return value;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not mask `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
