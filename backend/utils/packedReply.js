import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

// zlib hands back a slice of a 16 KB block, which stays alive for as long as the slice does.
const sizeOf = ({ bytes }, key) => bytes.buffer.byteLength + key.length;

const pack = async (body) => {
  const bytes = await gzip(JSON.stringify(body));
  return { bytes, etag: `W/"${createHash('sha1').update(bytes).digest('base64url')}"` };
};

/**
 * Keeps JSON replies as gzipped bytes, so that sending one again costs almost nothing.
 *
 * @returns {(key: string, build: () => Promise<object> | object) => Promise<object>} gives the
 *   packed reply for a key. Callers who arrive together share one `build`; a failure is not kept.
 */
export const createReplyCache = ({ maxBytes }) => {
  const cache = new LRUCache({
    maxSize: maxBytes,
    sizeCalculation: sizeOf,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: build }) => pack(await build()),
  });
  return (key, build) => cache.fetch(key, { context: build });
};

export const sendPacked = async (req, res, { bytes, etag }) => {
  res.vary('Accept-Encoding');
  res.set({ 'Content-Type': 'application/json; charset=utf-8', ETag: etag });
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(bytes);
  else res.send(await gunzip(bytes));
};
