import assert from 'node:assert/strict';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { PreviewFixture } from './previewFixture';

const fixture = new PreviewFixture();
const OTHER_ORIGIN = 'http://localhost:1';

/** Resolves to 101 when the preview's server accepts the WebSocket. */
function getHandshakeStatus(headers: Record<string, string>): Promise<number | undefined> {
  return new Promise((resolve, reject) => {
    const request = http.get(fixture.url, {
      headers: {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': '13',
        'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
        'Sec-WebSocket-Protocol': 'vite-hmr',
        ...headers,
      },
    });
    function finishRequest(response: http.IncomingMessage): void {
      response.socket.destroy();
      resolve(response.statusCode);
    }
    request.on('upgrade', finishRequest).on('response', finishRequest).on('error', reject);
  });
}

void test('the server listens on loopback', () => {
  assert.equal(new URL(fixture.url).hostname, '127.0.0.1');
});

void test('a page of another origin cannot open the WebSocket', async () => {
  assert.equal(await getHandshakeStatus({ Origin: OTHER_ORIGIN }), 400);
});

void test('a page of another origin cannot read a response', async () => {
  const response = await fetch(fixture.url, { headers: { Origin: OTHER_ORIGIN } });

  assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
});

void test('the thumbnail route does not serve a file by its path', async () => {
  const photoPath = path.join(fixture.dataDirectory, 'sample-library/media/IMG_4821.JPG');

  const response = await fetch(`${fixture.url}thumbnails/${encodeURIComponent(photoPath)}`);

  assert.equal(response.status, 404);
});
