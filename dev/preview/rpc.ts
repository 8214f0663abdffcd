import { createBirpc, type BirpcReturn } from 'birpc';
import * as v from 'valibot';
import { AppError, ERROR_CODES } from '../../src/ports/errors';

export const PORT_CHANNEL_NAMES = [
  'photoLibrary',
  'drive',
  'purchases',
  'sqlDriver',
  'backgroundTask',
  'device',
] as const;
export const CHANNEL_NAMES = ['session', 'controls', ...PORT_CHANNEL_NAMES] as const;
type ChannelName = (typeof CHANNEL_NAMES)[number];

/** One end of Vite's WebSocket. Each channel is a custom event of that name. */
export interface Transport {
  send(channelName: ChannelName, message: unknown): void;
  on(channelName: ChannelName, listener: (message: unknown) => void): void;
}

// birpc puts the reason of a rejection in the message's `e` property, where JSON would lose it.
const RejectionSchema = v.looseObject({ e: v.instance(Error) });
const SerializedRejectionSchema = v.looseObject({
  e: v.object({ code: v.nullable(v.picklist(ERROR_CODES)), message: v.string() }),
});

function serializeMessage(message: unknown): unknown {
  if (!v.is(RejectionSchema, message)) return message;
  const code = message.e instanceof AppError ? message.e.code : null;
  return { ...message, e: { code, message: message.e.message } };
}

function deserializeMessage(message: unknown): unknown {
  if (!v.is(SerializedRejectionSchema, message)) return message;
  const { code, message: errorMessage } = message.e;
  return { ...message, e: code === null ? new Error(errorMessage) : new AppError(code, errorMessage) };
}

/** Serves the methods of `local` on a channel, and returns a proxy for those of the other end. */
export function createRpc<Remote extends object>(
  transport: Transport,
  channelName: ChannelName,
  local: object = {},
): BirpcReturn<Remote, object> {
  return createBirpc<Remote, object>(local, {
    post: (message) => {
      transport.send(channelName, message);
    },
    on: (listener) => {
      transport.on(channelName, listener);
    },
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    bind: 'functions',
    // A held call stays unsettled for as long as its scenario is open.
    timeout: -1,
  });
}
