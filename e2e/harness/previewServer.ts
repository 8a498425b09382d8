import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import isolationHeaders from '../../dev/isolationHeaders.json';
import { PROJECT_ROOT, runExpo } from '../../scripts/expoCli';

const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.png': 'image/png',
  '.wasm': 'application/wasm',
};

export type StaticServer = { url: string; close(): void };

/** Exports a production build of the browser preview. */
export function buildPreview(): void {
  runExpo(['export', 'dev', '--platform', 'web']);
}

/** Serves an exported build on a free loopback port. */
export async function servePreview(directory = PREVIEW_DIRECTORY): Promise<StaticServer> {
  const server = createServer(async (request, response) => {
    // The URL parser resolves `..` segments, so the path stays inside `directory`.
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    try {
      const content = await readFile(filePath);
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { ...isolationHeaders, 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
