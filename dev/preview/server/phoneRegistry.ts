import { rm } from 'node:fs/promises';
import type { PhoneRequest } from '../protocol';
import { getScenario } from '../scenarios';
import type { Scenario } from '../scenarios/blocks/scenario';
import type { FakePhone } from './fakePhone';
import { openPersistentPhone } from './persistentPhone';
import type { PhoneEnvironment } from './phoneEnvironment';
import { arrangeScenarioPhone } from './scenarioPhone';

export interface PhoneEntry {
  key: string;
  phone: Promise<FakePhone>;
  scenario: Scenario | null;
  pageCount: number;
  launchCount: number;
}

/** The phones that pages have open. A scenario's phone is deleted when its last page closes. */
export class PhoneRegistry {
  private readonly entries = new Map<string, PhoneEntry>();

  constructor(private readonly environment: PhoneEnvironment) {}

  acquireEntry(request: PhoneRequest): PhoneEntry {
    const key = request.scenario?.instanceId ?? request.platform;
    const entry = this.entries.get(key) ?? this.createEntry(key, request);
    this.entries.set(key, entry);
    entry.pageCount += 1;
    return entry;
  }

  async releaseEntry(entry: PhoneEntry): Promise<void> {
    entry.pageCount -= 1;
    if (entry.pageCount === 0 && entry.scenario !== null) await this.deletePhone(entry);
  }

  async deletePhone(entry: PhoneEntry): Promise<void> {
    if (this.entries.get(entry.key) !== entry) return;
    this.entries.delete(entry.key);
    // The page that opened the phone has already received this error.
    const phone = await entry.phone.catch(() => null);
    if (phone === null) return;
    await phone.killProcess();
    await rm(phone.options.dataDirectory, { recursive: true, force: true });
  }

  private createEntry(key: string, request: PhoneRequest): PhoneEntry {
    const scenario = request.scenario === null ? null : getScenario(request.scenario.name);
    const phone =
      scenario === null
        ? openPersistentPhone(this.environment, request.platform)
        : arrangeScenarioPhone(this.environment, scenario);
    return { key, phone, scenario, pageCount: 0, launchCount: 0 };
  }
}
