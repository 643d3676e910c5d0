import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** Compressing a smaller body would double the CPU cost of its request. */
const MIN_BYTES_TO_COMPRESS = 8192;

/** A polled endpoint's answer. Keep one, and it is serialised and compressed once for everybody. */
export class PreparedReply<Value> {
  readonly #json: Buffer;
  readonly #etag: string;
  #compressed?: Promise<Buffer>;

  constructor(value: Value) {
    this.#json = Buffer.from(JSON.stringify(value));
    this.#etag = `W/"${hash('sha1', this.#json, 'base64url')}"`;
  }

  /** Returns a copy of the value. Only its JSON is retained, to save memory. */
  parseValue(): Value {
    return JSON.parse(this.#json.toString());
  }

  async send(request: Request, response: Response): Promise<void> {
    response.setHeader('ETag', this.#etag);
    if (request.headers['if-none-match'] === this.#etag) {
      response.status(304).end();
      return;
    }
    let body = this.#json;
    if (body.length >= MIN_BYTES_TO_COMPRESS && request.acceptsEncodings('gzip')) {
      this.#compressed ??= promisify(gzip)(body);
      body = await this.#compressed;
      response.setHeader('Content-Encoding', 'gzip');
    }
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
  }
}
