import { setTimeout as sleep } from 'node:timers/promises';

import { formatError } from '../lib/runCommand';

type DownloadLimits = {
  /** The minimum time between two requests. A redirect counts as a request. */
  intervalMs: number;
  /** The maximum time for one request, its body included. */
  timeoutMs: number;
  maxBytes: number;
  /** The number of consecutive failures after which a host receives no more requests. */
  maxHostFailureCount: number;
};

export type DownloadFile = (url: string) => Promise<Buffer>;

const DEFAULT_LIMITS: DownloadLimits = {
  intervalMs: 1000,
  timeoutMs: 120_000,
  maxBytes: 100_000_000,
  maxHostFailureCount: 5,
};
const MAX_REDIRECT_COUNT = 5;
const TOO_MANY_REQUESTS = 429;
/** Wikimedia refuses a request with a generic user agent. */
const USER_AGENT = 'YardsongReferencePackBuilder/1.0';

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new Error(`the response exceeds ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns a rate-limited download function. Await each call before the next. */
export function createDownloader(limits: Partial<DownloadLimits> = {}): DownloadFile {
  const { intervalMs, timeoutMs, maxBytes, maxHostFailureCount } = { ...DEFAULT_LIMITS, ...limits };
  const hostFailureCounts = new Map<string, number>();
  let nextRequestMs = 0;

  async function sendRequest(url: URL): Promise<Response> {
    const failureCount = hostFailureCounts.get(url.host) ?? 0;
    if (failureCount >= maxHostFailureCount) {
      throw new Error(`skipped after ${failureCount} consecutive failures of ${url.host}`);
    }
    await sleep(Math.max(0, nextRequestMs - performance.now()));
    nextRequestMs = performance.now() + intervalMs;

    // Incremented first, because fetch rejects on a connection error or a timeout.
    hostFailureCounts.set(url.host, failureCount + 1);
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status < 500 && response.status !== TOO_MANY_REQUESTS) {
      hostFailureCounts.delete(url.host);
    }
    return response;
  }

  async function fetchFile(url: URL, redirectCount: number): Promise<Buffer> {
    const response = await sendRequest(url);
    if (response.ok) {
      return readBody(response, maxBytes);
    }
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || redirectCount === MAX_REDIRECT_COUNT) {
      throw new Error(`HTTP ${response.status}`);
    }
    return fetchFile(new URL(location, url), redirectCount + 1);
  }

  return async (url) => {
    try {
      return await fetchFile(new URL(url), 0);
    } catch (error) {
      // fetch puts the reason for a connection error in `cause`.
      const reason = formatError((error as Error).cause ?? error);
      throw new Error(`Cannot download ${url}: ${reason}`, { cause: error });
    }
  };
}
