import type { BirpcReturn } from 'birpc';
import type { Services } from '../../../src/ports/services';
import type { Unsubscribe } from '../../../src/ports/subscription';
import type { AppProcess } from '../../fakes/appProcess';
import type { PhoneRequest, PhoneState, SerializedStep, SessionEvents, SessionServer } from '../protocol';
import { createRpc, PORT_CHANNEL_NAMES, type Transport } from '../rpc';
import { SCENARIOS } from '../scenarios';
import { createPhoneControls } from './phoneControls';
import type { PhoneEntry, PhoneRegistry } from './phoneRegistry';

/** The server's end of one page: the panel, or the phone that runs the app. */
export class PageConnection implements SessionServer {
  private readonly page: BirpcReturn<SessionEvents, object>;
  private readonly subscriptions: Unsubscribe[] = [];
  private entry: PhoneEntry | null = null;
  private appProcess: AppProcess | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly registry: PhoneRegistry,
  ) {
    this.page = createRpc<SessionEvents>(transport, 'session', this);
  }

  listScenarioNames(): string[] {
    return SCENARIOS.map(({ name }) => name);
  }

  async openPhone(request: PhoneRequest): Promise<PhoneState> {
    this.entry = this.registry.acquireEntry(request);
    const phone = await this.entry.phone;
    createRpc(this.transport, 'controls', createPhoneControls(phone));
    this.subscriptions.push(
      phone.stateChanges.subscribe(() => void this.page.emitStateChange.asEvent(phone.getState())),
    );
    return phone.getState();
  }

  async launchApp(): Promise<SerializedStep[]> {
    const entry = this.getEntry();
    const phone = await entry.phone;
    this.appProcess = await phone.startProcess(() => void this.page.emitProcessEnd.asEvent());
    this.serveServices(this.appProcess.services);

    entry.launchCount += 1;
    const steps = entry.launchCount === 1 ? (entry.scenario?.steps ?? []) : [];
    return steps.map((step) => (typeof step === 'function' ? { kind: 'action' } : step));
  }

  async runActionStep(index: number): Promise<void> {
    const entry = this.getEntry();
    const step = entry.scenario?.steps[index];
    if (typeof step !== 'function') throw new Error(`The step at index=${index} is not an action`);
    const phone = await entry.phone;
    await step(phone);
    phone.stateChanges.emit();
  }

  resetPhone(): Promise<void> {
    return this.registry.deletePhone(this.getEntry());
  }

  async getCallCount(): Promise<number> {
    return (await this.getEntry().phone).callCount;
  }

  /** Closing or reloading the phone's page is a process death. */
  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    if (this.entry === null) return;
    if (this.appProcess !== null) await (await this.entry.phone).killProcess(this.appProcess);
    await this.registry.releaseEntry(this.entry);
  }

  private serveServices(services: Services): void {
    const { page } = this;
    for (const portName of PORT_CHANNEL_NAMES) createRpc(this.transport, portName, services[portName]);
    this.subscriptions.push(
      services.photoLibrary.onRequestProgress((progress) => void page.emitRequestProgress.asEvent(progress)),
      services.photoLibrary.onLibraryChange(() => void page.emitLibraryChange.asEvent()),
      services.drive.onConnectionChange(() => void page.emitConnectionChange.asEvent()),
      services.purchases.onStatusChange((payload) => void page.emitStoreStatusChange.asEvent(payload)),
      services.backgroundTask.onExpiration(() => void page.emitExpiration.asEvent()),
      services.device.onForeground(() => void page.emitForeground.asEvent()),
    );
  }

  private getEntry(): PhoneEntry {
    if (this.entry === null) throw new Error('The page has not called openPhone');
    return this.entry;
  }
}
