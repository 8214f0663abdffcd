import type { RequestProgress } from '../../src/ports/photoLibrary';
import { createEmitter } from '../../src/ports/subscription';
import type { PhoneRequest, PhoneState, SessionEvents, SessionServer } from './protocol';
import { createRpc, type Transport } from './rpc';
import type { PhoneControls } from './server/phoneControls';

export type Session = Awaited<ReturnType<typeof openSession>>;

function createTransport(): Transport {
  const hot = import.meta.hot;
  if (hot === undefined)
    throw new Error('import.meta.hot is undefined: start the preview with `npm run dev`');
  return hot;
}

export function parsePhoneRequest(parameters: URLSearchParams): PhoneRequest {
  const name = parameters.get('scenario');
  return {
    platform: parameters.get('platform') === 'android' ? 'android' : 'ios',
    scenario: name === null ? null : { name, instanceId: parameters.get('instance') ?? crypto.randomUUID() },
  };
}

/** Connects this page to a phone on the server. */
export async function openSession(request: PhoneRequest) {
  const transport = createTransport();
  const events = {
    stateChange: createEmitter<PhoneState>(),
    processEnd: createEmitter(),
    requestProgress: createEmitter<RequestProgress>(),
    libraryChange: createEmitter(),
    connectionChange: createEmitter(),
    storeStatusChange: createEmitter<unknown>(),
    expiration: createEmitter(),
    foreground: createEmitter(),
  };
  const server = createRpc<SessionServer>(transport, 'session', {
    emitStateChange: events.stateChange.emit,
    emitProcessEnd: events.processEnd.emit,
    emitRequestProgress: events.requestProgress.emit,
    emitLibraryChange: events.libraryChange.emit,
    emitConnectionChange: events.connectionChange.emit,
    emitStoreStatusChange: events.storeStatusChange.emit,
    emitExpiration: events.expiration.emit,
    emitForeground: events.foreground.emit,
  } satisfies SessionEvents);

  let state = await server.openPhone(request);
  events.stateChange.subscribe((newState) => {
    state = newState;
  });
  const controls = createRpc<PhoneControls>(transport, 'controls');
  return { transport, server, controls, events, getState: () => state };
}
