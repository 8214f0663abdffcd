/** A native event. `emit` calls the handlers whose subscription has not been removed. */
export function createNativeEvent<Payload>() {
  const handlers = new Set<(payload: Payload) => unknown>();
  return {
    subscribe: (handler: (payload: Payload) => unknown) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    },
    emit: (payload: Payload) => {
      for (const handler of handlers) handler(payload);
    },
  };
}

/** A native method that resolves to `result`, whatever its declared type. */
export function stubMethod(result?: unknown): jest.Mock {
  return jest.fn().mockResolvedValue(result);
}

/** The error that React Native creates from a native `reject(code, message)`. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
