import type { Capabilities } from '../../src/ports/device';
import type { LocationKind } from '../../src/ports/drive';
import type { Album, PhotoPermission, RequestProgress } from '../../src/ports/photoLibrary';
import type { FakePlatform } from '../fakes/platform';

export const STORE_ACCOUNTS = ['none', 'proElsewhere', 'legacy'] as const;
export type StoreAccount = (typeof STORE_ACCOUNTS)[number];

export const STORE_CONNECTIONS = ['online', 'unreachable', 'unresponsive'] as const;
export type StoreConnection = (typeof STORE_CONNECTIONS)[number];

export interface VolumeState {
  name: string;
  /** The host directory that the picker offers. */
  backupDirectory: string;
  locationKind: LocationKind;
  isPlugged: boolean;
}

/** What the pages show of the fakes. The server sends it after each change. */
export interface PhoneState {
  platform: FakePlatform;
  capabilities: Capabilities;
  clockOffsetMs: number;
  permission: PhotoPermission;
  albums: Album[];
  volumes: VolumeState[];
  storeAccount: StoreAccount;
  storeConnection: StoreConnection;
}

/** Without a scenario, a page opens the platform's persistent phone. */
export interface PhoneRequest {
  platform: FakePlatform;
  /** Pages that send the same `instanceId` share one phone. */
  scenario: { name: string; instanceId: string } | null;
}

export type UserStep =
  | { kind: 'tap'; role: string; name: string }
  | { kind: 'typeText'; name: string; text: string }
  | { kind: 'waitForText'; text: string };

/** An action stays on the server, which runs it by its index. */
export type SerializedStep = UserStep | { kind: 'action' };

export interface SessionServer {
  listScenarioNames(): string[];
  openPhone(request: PhoneRequest): Promise<PhoneState>;
  /** Ends the phone's running process and starts one for this page. Only the first launch has steps. */
  launchApp(): Promise<SerializedStep[]>;
  runActionStep(index: number): Promise<void>;
  /** Deletes the phone's data and the drives that the preview created. */
  resetPhone(): Promise<void>;
  /** How many port calls the app has made. It stops growing when the app is idle. */
  getCallCount(): Promise<number>;
}

export interface SessionEvents {
  emitStateChange(state: PhoneState): void;
  /** Another page launched the app on the same phone. */
  emitProcessEnd(): void;
  emitRequestProgress(progress: RequestProgress): void;
  emitLibraryChange(): void;
  emitConnectionChange(): void;
  emitStoreStatusChange(payload: unknown): void;
  emitExpiration(): void;
  emitForeground(): void;
}
