import type { Spec as NativeDevice } from 'photo-backup-native/src/NativeDevice';
import * as v from 'valibot';
import type { SqlDriver, SqlValue } from '../ports/sqlDriver';
import { parseNativeResult } from './nativeBridge';

const DATABASE_FILE_NAME = 'photo-backup.sqlite';

/** The part of op-sqlite's `DB` that the driver uses. */
interface Connection {
  execute(sql: string, parameters: SqlValue[]): Promise<{ rows: unknown[] }>;
}

interface SqlDriverDependencies {
  nativeDevice: Pick<NativeDevice, 'getDatabaseDirectory'>;
  openConnection: (options: { name: string; location: string }) => Connection;
}

export function createSqlDriver({ nativeDevice, openConnection }: SqlDriverDependencies): SqlDriver {
  let connection: Connection | null = null;

  // A failure leaves `connection` null, so that the next statement tries again.
  async function connectDatabase(): Promise<Connection> {
    const location = await parseNativeResult(v.string(), nativeDevice.getDatabaseDirectory());
    connection ??= openConnection({ name: DATABASE_FILE_NAME, location });
    return connection;
  }

  return {
    async executeSql(sql, parameters) {
      const { rows } = await (connection ?? (await connectDatabase())).execute(sql, parameters);
      return rows;
    },
  };
}
