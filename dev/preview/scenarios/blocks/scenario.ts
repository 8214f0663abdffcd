import type { FakePlatform } from '../../../fakes/platform';
import type { UserStep } from '../../protocol';
import type { FakePhone } from '../../server/fakePhone';

/** Changes the fakes. It runs on Node. */
export type Action = (phone: FakePhone) => unknown;

export interface Scenario {
  name: string;
  /** Also rendered on the small phone and the tablet, and checked by axe-core. */
  isMain?: boolean;
  /** Default: `ios`. */
  platform?: FakePlatform;
  /** Part of an error that the state logs on purpose. Any other error fails the screenshots. */
  expectedError?: string;
  /** Runs before the app launches. */
  arrange: Action[];
  /** Takes a user from launch to the state. The last step waits for text of that state. */
  steps: (UserStep | Action)[];
}

/** Taps the control whose accessible name equals `name`, or else contains it. */
export function tap(role: string, name: string): UserStep {
  return { kind: 'tap', role, name };
}

export function typeText(fieldName: string, text: string): UserStep {
  return { kind: 'typeText', name: fieldName, text };
}

/** Matches a part of a visible text or of an accessibility label. */
export function waitForText(text: string): UserStep {
  return { kind: 'waitForText', text };
}
