// The native half of Expo's fetch, on real HTTP.
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.received.statusCode;
  }
  get _rawHeaders() {
    return Object.entries(this.received.headers);
  }
  async text() {
    return this.content.toString();
  }
  async arrayBuffer() {
    return Uint8Array.from(this.content).buffer;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }
  async start(url, { method, headers }, body) {
    this.sent = request(url, { method, headers: Object.fromEntries(headers), agent: false });
    const [received] = await once(this.sent.end(body && Buffer.from(body)), 'response');
    Object.assign(this.response, { received, content: await buffer(received) });
  }
  cancel() {
    this.sent.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
