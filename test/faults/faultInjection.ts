import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { createDeferred, createUnsettledPromise } from '../../dev/fakes/deferred';
import type { FakeVolume } from '../../dev/fakes/drive/fakeVolume';
import type { PortCall } from '../../dev/fakes/appProcess';
import type { TestApp } from '../support/testApp';

export type FaultKind = 'unplug' | 'processDeath';

/** A moment in a run. `name` is the same in every execution, however concurrent exports interleave. */
export interface FaultPoint {
  name: string;
  timing: 'before' | 'after';
  /** `flush` is inside a drive call, between its write or rename and its flush. */
  target: 'drive' | 'flush' | 'database';
}

export interface FaultResult {
  /** False when the run ended without reaching the fault point. */
  wasInjected: boolean;
  /** The content, by relative path, of the files that the fault left unflushed. */
  unflushedFiles: Record<string, string>;
}

/**
 * Calls `onPoint` around every drive call and database write, and before every flush. A transaction
 * is one write, at its COMMIT: a fault at a read or an uncommitted statement leaves the same stored
 * state as a fault before the next write.
 */
export function observeFaultPoints(
  app: TestApp,
  volume: FakeVolume,
  onPoint: (point: FaultPoint) => void,
): void {
  const occurrenceCounts = new Map<string, number>();
  function createName(description: string): string {
    const occurrenceCount = (occurrenceCounts.get(description) ?? 0) + 1;
    occurrenceCounts.set(description, occurrenceCount);
    return `${description} #${occurrenceCount}`;
  }

  volume.onBeforeFlush = (hostPath) => {
    const name = createName(`flush ${path.relative(volume.directory, hostPath)}`);
    onPoint({ name, timing: 'before', target: 'flush' });
  };
  app.appProcess.interceptor = async (call, proceed) => {
    const operation = describeOperation(app, call);
    if (operation === null) return proceed();
    const point = { target: operation.target, name: createName(operation.description) };
    onPoint({ ...point, timing: 'before' });
    return proceed().finally(() => {
      onPoint({ ...point, timing: 'after' });
    });
  };
}

/**
 * Syncs, and injects the fault at the first point that `isFaultPoint` accepts. Afterwards the app is
 * running and the drive is plugged in.
 */
export async function runSyncWithFault(
  app: TestApp,
  volume: FakeVolume,
  faultKind: FaultKind,
  isFaultPoint: (point: FaultPoint) => boolean,
): Promise<FaultResult> {
  const result: FaultResult = { wasInjected: false, unflushedFiles: {} };
  const processDeath = createDeferred();

  observeFaultPoints(app, volume, (point) => {
    if (!result.wasInjected && isFaultPoint(point)) {
      result.wasInjected = true;
      if (faultKind === 'unplug') {
        result.unflushedFiles = readUnflushedFiles(volume);
        volume.unplug();
      } else {
        void app.appProcess.kill().then(processDeath.resolve);
      }
    }
    // Native calls that were in progress die with the process, before their flush.
    if (result.wasInjected && faultKind === 'processDeath' && point.target === 'flush') {
      throw new Error(`the process died before ${point.name}`);
    }
  });

  const run = app.runSync().catch((error: unknown) => {
    // Starting a run can fail, when the drive is unplugged that early.
    if (!result.wasInjected) throw error;
    return faultKind === 'unplug' ? null : createUnsettledPromise();
  });
  await Promise.race([run, processDeath.promise]);

  volume.onBeforeFlush = null;
  app.appProcess.interceptor = (_call, proceed) => proceed();
  if (result.wasInjected && faultKind === 'processDeath') {
    await app.launch();
    result.unflushedFiles = readUnflushedFiles(volume);
  }
  volume.plug();
  return result;
}

function readUnflushedFiles(volume: FakeVolume): Record<string, string> {
  return Object.fromEntries(
    [...volume.unflushedPaths]
      // A rename that is in progress has already removed its source.
      .filter((hostPath) => existsSync(hostPath))
      .map((hostPath) => [path.relative(volume.directory, hostPath), readFileSync(hostPath, 'utf8')]),
  );
}

function describeOperation(
  app: TestApp,
  call: PortCall,
): { target: FaultPoint['target']; description: string } | null {
  const { portName, methodName, parameters } = call;
  if (portName === 'sqlDriver') {
    const sql = v.parse(v.string(), parameters[0]).trim().replace(/\s+/g, ' ');
    const isWrite = app.fakes.sqlDriver.isInTransaction
      ? sql === 'COMMIT'
      : /\b(INSERT|UPDATE|DELETE)\b/.test(sql);
    return isWrite ? { target: 'database', description: sql } : null;
  }
  if (portName !== 'drive' && methodName !== 'exportResource') return null;
  const handleIndex = parameters.findIndex(
    (value) => typeof value === 'string' && value.startsWith('handle-'),
  );
  const relativePath = handleIndex === -1 ? null : parameters[handleIndex + 1];
  return {
    target: 'drive',
    description: typeof relativePath === 'string' ? `${methodName} ${relativePath}` : methodName,
  };
}
