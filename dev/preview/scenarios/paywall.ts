import {
  addAssets,
  advanceClock,
  buyPro,
  EXPIRED,
  failCalls,
  holdCalls,
  setStoreReachability,
  SYNCED,
  tap,
  waitForText,
  type Scenario,
} from './blocks';

const SYNC_ALL = tap('button', 'Sync All');
const PLANS = [SYNC_ALL, waitForText('Subscribe for')];
const SUBSCRIBE = [...PLANS, tap('button', 'Subscribe for')];
const STORE_UNREACHABLE = [SYNC_ALL, waitForText("Couldn't reach the store")];

export const paywallScenarios: Scenario[] = [
  { name: 'paywall-plans', isMain: true, arrange: EXPIRED, steps: PLANS },
  {
    name: 'paywall-android',
    platform: 'android',
    arrange: EXPIRED,
    steps: [...PLANS, tap('radio', 'Lifetime'), waitForText('Buy for')],
  },
  {
    name: 'paywall-loading',
    arrange: [...EXPIRED, holdCalls('purchases.getProducts')],
    steps: [SYNC_ALL, waitForText('Loading prices')],
  },
  {
    name: 'paywall-unreachable',
    arrange: [...EXPIRED, setStoreReachability('unreachable')],
    steps: STORE_UNREACHABLE,
  },
  {
    name: 'paywall-grace-expired',
    arrange: [...SYNCED, buyPro(), advanceClock({ days: 8 }), setStoreReachability('unreachable')],
    steps: STORE_UNREACHABLE,
  },
  {
    name: 'paywall-purchasing',
    arrange: [...EXPIRED, holdCalls('purchases.purchaseProduct')],
    steps: [...SUBSCRIBE, tap('button', 'Confirm purchase'), waitForText('Waiting for the store')],
  },
  {
    name: 'paywall-pending',
    arrange: EXPIRED,
    steps: [...SUBSCRIBE, tap('button', 'Ask for approval'), waitForText('waiting for approval')],
  },
  {
    name: 'paywall-cancelled',
    arrange: EXPIRED,
    steps: [...SUBSCRIBE, tap('button', 'Cancel'), waitForText('Subscribe for')],
  },
  {
    name: 'paywall-unverified',
    arrange: [...EXPIRED, failCalls('purchases.purchaseProduct', 'purchaseUnverified')],
    steps: [...SUBSCRIBE, tap('button', 'Confirm purchase'), waitForText("couldn't be confirmed")],
  },
  {
    name: 'paywall-restore-not-found',
    arrange: EXPIRED,
    steps: [...PLANS, tap('button', 'Restore'), waitForText('No purchases found')],
  },
  {
    name: 'paywall-success',
    arrange: [...EXPIRED, addAssets(5)],
    steps: [...SUBSCRIBE, tap('button', 'Confirm purchase'), waitForText('5 items backed up')],
  },
];
