import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileLimits, MEGABYTE } from '@models/media/checkFile';
import { typeNamed } from '@models/media/fileTypes';
import { HOST } from '../../test/emulators/addresses';

const KEY = /^\/[\w-]+\/[\w-]+\.\w+$/;
const LOCAL_PAGE = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/** An upload that breaks off leaves nothing under its key. */
async function receive(request: IncomingMessage, file: string) {
  const arriving = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await pipeline(request, createWriteStream(arriving));
    await rename(arriving, file);
  } finally {
    await rm(arriving, { force: true });
  }
}

/** Video players ask for ranges. */
function sendFile(
  { headers }: IncomingMessage,
  response: ServerResponse,
  file: string,
  mime: string,
) {
  const size = statSync(file, { throwIfNoEntry: false })?.size;
  if (!size) return response.writeHead(404).end();
  const [range, from, to] =
    /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '') ?? [];
  const [start, end] = [
    Number(from ?? 0),
    Math.min(Number(to || size), size - 1),
  ];
  if (start > end) return response.writeHead(416).end();
  response.writeHead(range ? 206 : 200, {
    'content-type': mime,
    'content-length': end - start + 1,
    'accept-ranges': 'bytes',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': 'sandbox',
    ...(range && { 'content-range': `bytes ${start}-${end}/${size}` }),
  });
  return pipeline(createReadStream(file, { start, end }), response);
}

async function answer(
  request: IncomingMessage,
  response: ServerResponse,
  folder: string,
) {
  const { url = '', method, headers } = request;
  const finish = (status: number) => response.writeHead(status).end();
  if (headers.origin && !LOCAL_PAGE.test(headers.origin)) return finish(403);
  response
    .setHeader('access-control-allow-origin', '*')
    .setHeader('access-control-allow-methods', 'GET, PUT, DELETE')
    .setHeader('access-control-allow-headers', 'content-type');

  const type = KEY.test(url) && typeNamed(url);
  if (!type) return finish(404);
  const file = path.join(folder, url);
  const largest = fileLimits.megabytes[type.kind] * MEGABYTE;
  switch (method) {
    case 'GET':
      return sendFile(request, response, file, type.mime);
    case 'PUT':
      if (!headers['content-length']) return finish(411);
      if (Number(headers['content-length']) > largest) return finish(413);
      await receive(request, file);
      return finish(204);
    case 'DELETE':
      await rm(file, { force: true });
      return finish(204);
    default:
      return finish(method === 'OPTIONS' ? 204 : 405);
  }
}

/** Keeps attachments in a folder, for this machine alone: it asks nobody to sign in. */
export async function startMediaServer(port: number, folder: string) {
  const server = createServer((request, response) => {
    answer(request, response, folder).catch(() => response.destroy());
  });
  await once(server.listen(port, HOST), 'listening');
  return async () => {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  };
}
