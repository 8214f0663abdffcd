import { DAY_MS } from '../../dev/fakes/fakeDevice';
import { openDatabase } from '../../src/database/openDatabase';
import { createEntitlementService } from '../../src/entitlement/entitlementService';
import { TestPhone } from '../support/testPhone';

/** An entitlement service just after the first launch, with a clock that only `advanceClockByDays` moves. */
export async function createTestService() {
  const phone = new TestPhone();
  const { sqlDriver, purchases } = phone.startProcess().services;
  const database = await openDatabase(sqlDriver);
  let currentTime = Date.parse('2025-03-01T12:00:00Z');
  const createService = () =>
    createEntitlementService({ database, purchases, device: { getCurrentTime: () => currentTime } });

  const service = createService();
  await service.getEntitlement();

  /** Moves the clock, back for a negative `dayCount`, and lets the app see the new time. */
  async function advanceClockByDays(dayCount: number): Promise<void> {
    currentTime += dayCount * DAY_MS;
    await service.getEntitlement();
  }

  return { service, store: phone.fakes.purchases, advanceClockByDays, createService };
}

/** The same, 8 days later, with a yearly subscription that the store has just confirmed. */
export async function createProTestService() {
  const context = await createTestService();
  await context.advanceClockByDays(8);
  context.store.setStatus({ status: 'active', productId: 'pro_yearly', expiresAt: '2025-09-01T00:00:00Z' });
  await context.service.refreshEntitlement();
  return context;
}
