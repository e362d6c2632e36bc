import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import selfsigned from 'selfsigned';
import { scratchDir } from './scratch.js';
import { newStorage, startServer } from './server.js';

const altNames = [{ type: 7, ip: '127.0.0.1' }];
const { cert, private: key } = await selfsigned.generate([{ name: 'commonName', value: '127.0.0.1' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames }],
});
const [TLS_CERT, TLS_KEY] = [cert, key].map((pem) => {
  const file = join(scratchDir(), 'file.pem');
  writeFileSync(file, pem);
  return file;
});

export const certificate = { cert, key };

/** The server outside local mode, on real TLS, with a `post` that verifies its certificate. */
export async function startPublicServer(settings) {
  const server = await startServer({
    ...(await newStorage()),
    TLS_CERT,
    TLS_KEY,
    NODE_EXTRA_CA_CERTS: TLS_CERT,
    SIGNING_SECRET: 's'.repeat(32),
    ...settings,
  });
  server.post = async (path, body, headers) => {
    const sent = request(server.url + path, {
      method: 'POST',
      ca: cert,
      headers: { 'content-type': 'application/json', ...headers },
    });
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, body: await json(response) };
  };
  return server;
}
