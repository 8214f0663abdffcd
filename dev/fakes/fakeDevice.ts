import { randomUUID } from 'node:crypto';
import packageJson from '../../package.json';
import {
  ANDROID_CAPABILITIES,
  IOS_CAPABILITIES,
  type Capabilities,
  type Device,
} from '../../src/ports/device';
import { createEmitter, type Unsubscribe } from '../../src/ports/subscription';
import type { FakePlatform } from './platform';

export const DAY_MS = 24 * 60 * 60 * 1000;

export class FakeDevice implements Device {
  readonly capabilities: Capabilities;
  /** Added to the host's clock, which keeps running. */
  clockOffsetMs = 0;
  openedSystemSettingsCount = 0;
  private readonly foregroundEvents = createEmitter();

  constructor(platform: FakePlatform) {
    this.capabilities = platform === 'ios' ? IOS_CAPABILITIES : ANDROID_CAPABILITIES;
  }

  /** A negative `dayCount` moves the clock back. */
  advanceClockByDays(dayCount: number): void {
    this.clockOffsetMs += dayCount * DAY_MS;
  }

  setCurrentTime(time: number): void {
    this.clockOffsetMs = time - Date.now();
  }

  enterForeground(): void {
    this.foregroundEvents.emit();
  }

  getCurrentTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  generateUuid(): Promise<string> {
    return Promise.resolve(randomUUID());
  }

  getAppVersion(): Promise<string> {
    return Promise.resolve(packageJson.version);
  }

  openSystemSettings(): Promise<void> {
    this.openedSystemSettingsCount += 1;
    return Promise.resolve();
  }

  onForeground(listener: () => void): Unsubscribe {
    return this.foregroundEvents.subscribe(listener);
  }
}
