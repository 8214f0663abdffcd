import { EventEmitter } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Plugin, ServerOptions, ViteDevServer, WebSocketClient } from 'vite';
import { ensureSampleLibrary } from '../../sample-library/ensureSampleLibrary';
import { CHANNEL_NAMES } from '../rpc';
import { PageConnection } from './pageConnection';
import type { PreviewDirectories } from './phoneEnvironment';
import { PhoneRegistry } from './phoneRegistry';
import { createThumbnailServer, THUMBNAIL_ROUTE } from './thumbnailServer';

export const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
export const DEFAULT_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Gives each client of Vite's WebSocket a `PageConnection`, and routes its messages there. */
function acceptPages({ ws }: ViteDevServer, registry: PhoneRegistry): void {
  const messageEmitters = new WeakMap<WebSocketClient, EventEmitter>();

  function createMessageEmitter(client: WebSocketClient): EventEmitter {
    const messageEmitter = new EventEmitter();
    const connection = new PageConnection(
      {
        send: (channelName, message) => {
          client.send(channelName, message);
        },
        on: (channelName, listener) => messageEmitter.on(channelName, listener),
      },
      registry,
    );
    client.socket.on('close', () => void connection.close());
    messageEmitters.set(client, messageEmitter);
    return messageEmitter;
  }

  for (const channelName of CHANNEL_NAMES) {
    ws.on(channelName, (message: unknown, client: WebSocketClient) => {
      (messageEmitters.get(client) ?? createMessageEmitter(client)).emit(channelName, message);
    });
  }
}

export async function startPreviewServer(
  directories: PreviewDirectories,
  serverOptions: ServerOptions,
): Promise<PreviewServer> {
  const sampleLibraryDirectory = path.join(directories.dataDirectory, 'sample-library');
  await ensureSampleLibrary(sampleLibraryDirectory);

  const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'photo-backup-preview-'));
  process.once('exit', () => {
    rmSync(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  });
  const { createThumbnailUri, serveThumbnail } = createThumbnailServer();
  const environment = { ...directories, sampleLibraryDirectory, temporaryDirectory, createThumbnailUri };
  const fakesPlugin: Plugin = {
    name: 'fakes',
    // Vite's own merging of configurations drops a null value, such as `watch: null`.
    config(config) {
      config.server = { ...config.server, ...serverOptions };
    },
    configureServer(server) {
      server.middlewares.use(THUMBNAIL_ROUTE, (request, response) => void serveThumbnail(request, response));
      acceptPages(server, new PhoneRegistry(environment));
    },
  };

  // tsx would compile a static import to CommonJS, where Vite lacks `import.meta.resolve`.
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'warn',
    plugins: [fakesPlugin],
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) throw new Error('Vite reported no local URL after listen');
  return { url, close: () => server.close() };
}
