import { createProTestService, createTestService } from './createTestService';

describe('trial', () => {
  test('starts with 7 days', async () => {
    const { service } = await createTestService();

    expect(await service.getEntitlement()).toEqual({ status: 'trial', remainingDayCount: 7 });
  });

  test('keeps its start across a relaunch', async () => {
    const { advanceClockByDays, createService } = await createTestService();

    await advanceClockByDays(3);

    expect(await createService().getEntitlement()).toEqual({ status: 'trial', remainingDayCount: 4 });
  });

  test('counts a started day as remaining', async () => {
    const { service, advanceClockByDays } = await createTestService();

    await advanceClockByDays(6.75);

    expect(await service.getEntitlement()).toEqual({ status: 'trial', remainingDayCount: 1 });
  });

  test('becomes free after exactly 7 days', async () => {
    const { service, advanceClockByDays } = await createTestService();

    await advanceClockByDays(7);

    expect(await service.getEntitlement()).toEqual({ status: 'free', isGraceExpired: false });
  });

  test('does not return when the clock is moved back', async () => {
    const { service, advanceClockByDays } = await createTestService();
    await advanceClockByDays(8);

    await advanceClockByDays(-8);

    expect(await service.getEntitlement()).toMatchObject({ status: 'free' });
  });

  test('keeps running after the clock is moved back', async () => {
    const { service, advanceClockByDays } = await createTestService();
    await advanceClockByDays(5);
    await advanceClockByDays(-365);

    await advanceClockByDays(2);

    expect(await service.getEntitlement()).toMatchObject({ status: 'free' });
  });
});

describe('Pro', () => {
  test("has the plan and expiry of the store's answer", async () => {
    const { service } = await createProTestService();

    expect(await service.getEntitlement()).toEqual({
      status: 'pro',
      plan: 'yearly',
      expiresAt: Date.parse('2025-09-01T00:00:00Z'),
    });
  });

  test('continues past expiresAt while the store reports active', async () => {
    const { service, advanceClockByDays } = await createProTestService();
    await advanceClockByDays(200);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'pro', plan: 'yearly', expiresAt: null });
  });

  test('becomes free when the store reports inactive', async () => {
    const { service, store } = await createProTestService();
    store.setStatus({ status: 'inactive' });

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'free', isGraceExpired: false });
  });

  test('returns to the trial after a refund within the first 7 days', async () => {
    const { service, store, advanceClockByDays } = await createTestService();
    await service.purchaseProduct('pro_lifetime');
    await advanceClockByDays(2);
    store.setStatus({ status: 'inactive' });

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'trial', remainingDayCount: 5 });
  });

  test('returns when the store answers after the clock was far ahead', async () => {
    const { service, advanceClockByDays } = await createProTestService();
    await advanceClockByDays(3650);
    await advanceClockByDays(-3650);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toMatchObject({ status: 'pro' });
  });
});

describe('offline grace', () => {
  test.each([
    { dayCount: 6.75, expected: { status: 'pro' } },
    { dayCount: 7, expected: { status: 'free', isGraceExpired: true } },
  ])('gives $expected.status after $dayCount days without an answer', async ({ dayCount, expected }) => {
    const { service, store, advanceClockByDays } = await createProTestService();
    store.connection = 'unreachable';
    await advanceClockByDays(dayCount);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toMatchObject(expected);
  });

  test('is not extended by moving the clock back', async () => {
    const { service, advanceClockByDays } = await createProTestService();
    await advanceClockByDays(5);
    await advanceClockByDays(-5);

    await advanceClockByDays(2);

    expect(await service.getEntitlement()).toMatchObject({ status: 'free' });
  });
});

describe('legacy', () => {
  test('comes from a receipt of a paid version, and wins over Pro', async () => {
    const { service, store } = await createProTestService();
    store.originalAppVersion = '1.4';

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'legacy' });
  });

  test('never lapses', async () => {
    const { service, store, advanceClockByDays } = await createTestService();
    store.originalAppVersion = '1.4';
    await service.refreshEntitlement();
    store.originalAppVersion = null;
    await advanceClockByDays(3650);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'legacy' });
  });

  test('is granted although the status payload is malformed', async () => {
    const { service, store } = await createTestService();
    store.originalAppVersion = '1.4';
    store.setStatusPayload(null);

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toEqual({ status: 'legacy' });
  });
});

describe('requireUnlocked', () => {
  test('resolves during the trial', async () => {
    const { service } = await createTestService();

    await expect(service.requireUnlocked()).resolves.toBeUndefined();
  });

  test('rejects after the trial without waiting for the store', async () => {
    const { service, store, advanceClockByDays } = await createTestService();
    store.connection = 'unresponsive';
    await advanceClockByDays(8);

    await expect(service.requireUnlocked()).rejects.toMatchObject({ code: 'entitlementRequired' });
  });

  test('asks the store before it refuses a subscriber whose grace has expired', async () => {
    const { service, advanceClockByDays } = await createProTestService();
    await advanceClockByDays(30);

    await expect(service.requireUnlocked()).resolves.toBeUndefined();
  });

  test('rejects when the grace has expired and the store is unreachable', async () => {
    const { service, store, advanceClockByDays } = await createProTestService();
    store.connection = 'unreachable';
    await advanceClockByDays(30);

    await expect(service.requireUnlocked()).rejects.toMatchObject({ code: 'entitlementRequired' });
  });
});
