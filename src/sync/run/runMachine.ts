import { assign, fromPromise, setup } from 'xstate';
import type { RunState } from '../types';
import type { RunControl } from './RunControl';

export interface RunSteps {
  control: RunControl;
  /** Resolves to the number of missing bytes that the user must confirm, or to 0. */
  prepareSession(): Promise<number>;
  executeSession(): Promise<void>;
  finishSession(failure: { error: unknown } | null): Promise<RunState>;
}

interface MachineContext {
  steps: RunSteps | null;
  missingByteCount: number;
  failure: { error: unknown } | null;
}

type MachineEvent = { type: 'START'; steps: RunSteps } | { type: 'CONFIRM_SPACE' } | { type: 'STOP' };

function requireSteps({ steps }: MachineContext): RunSteps {
  if (steps === null) throw new Error('context.steps is null: expected a START event first');
  return steps;
}

// xstate reads only the type of this value.
const types: { context?: MachineContext; events?: MachineEvent } = {};

const startTransition = {
  START: { target: 'scanning', actions: 'beginAttempt' },
} as const;

/**
 * The life cycle of a run. Stop does not leave `scanning` or `copying`: it cancels the step, whose
 * rejection does, so that no write is still in flight when the run is shown as paused.
 */
export const runMachine = setup({
  types,
  actors: {
    prepare: fromPromise<number, MachineContext>(({ input }) => requireSteps(input).prepareSession()),
    execute: fromPromise<unknown, MachineContext>(({ input }) => requireSteps(input).executeSession()),
    finish: fromPromise<RunState, MachineContext>(({ input }) =>
      requireSteps(input).finishSession(input.failure),
    ),
  },
  actions: {
    beginAttempt: assign(({ event }) =>
      event.type === 'START' ? { steps: event.steps, missingByteCount: 0, failure: null } : {},
    ),
    cancelSteps: ({ context }) => {
      requireSteps(context).control.cancel('stop');
    },
  },
}).createMachine({
  id: 'run',
  initial: 'idle',
  context: { steps: null, missingByteCount: 0, failure: null },
  states: {
    idle: { on: startTransition },
    scanning: {
      tags: 'active',
      on: { STOP: { actions: 'cancelSteps' } },
      invoke: {
        src: 'prepare',
        input: ({ context }) => context,
        onDone: [
          {
            guard: ({ event }) => event.output > 0,
            target: 'confirmingSpace',
            actions: assign({ missingByteCount: ({ event }) => event.output }),
          },
          { target: 'copying' },
        ],
        onError: {
          target: 'finishing',
          actions: assign({ failure: ({ event }) => ({ error: event.error }) }),
        },
      },
    },
    confirmingSpace: {
      tags: 'active',
      on: {
        CONFIRM_SPACE: 'copying',
        STOP: { target: 'finishing', actions: ['cancelSteps', assign({ failure: { error: null } })] },
      },
    },
    copying: {
      tags: 'active',
      on: { STOP: { actions: 'cancelSteps' } },
      invoke: {
        src: 'execute',
        input: ({ context }) => context,
        onDone: 'finishing',
        onError: {
          target: 'finishing',
          actions: assign({ failure: ({ event }) => ({ error: event.error }) }),
        },
      },
    },
    finishing: {
      tags: 'active',
      invoke: {
        src: 'finish',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output === 'completed', target: 'completed' },
          { guard: ({ event }) => event.output === 'paused', target: 'paused' },
          { guard: ({ event }) => event.output === 'interrupted', target: 'interrupted' },
          { target: 'failed' },
        ],
        onError: 'failed',
      },
    },
    paused: { on: startTransition },
    interrupted: { on: startTransition },
    completed: { on: startTransition },
    failed: { on: startTransition },
  },
});
