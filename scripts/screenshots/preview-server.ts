import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sendByteRange } from '../../apps/functions/dev/range-response';
import { type LoopbackServer, startLoopbackServer } from '../../apps/mobile/test/loopback-server';

const DEV_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Browsers detect the other types from the content. */
const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

function exportPreview(): void {
  const expoPath = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoPath, 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Exports the browser preview and serves it on loopback. */
export function startPreviewServer(): Promise<LoopbackServer> {
  exportPreview();
  const exportedPaths = new Set(
    readdirSync(EXPORT_DIRECTORY, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name)),
  );

  return startLoopbackServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.join(
      EXPORT_DIRECTORY,
      pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
    );
    if (!exportedPaths.has(filePath)) {
      response.writeHead(404).end();
      return;
    }
    const mimeType = MIME_TYPE_BY_EXTENSION[path.extname(filePath)] ?? 'application/octet-stream';
    response.setHeader('Content-Type', mimeType);
    sendByteRange(response, readFileSync(filePath), request.headers.range);
  });
}
