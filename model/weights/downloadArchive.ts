import { WeightsUnavailableError } from '../weightsUnavailableError';

const BYTES_PER_MB = 1_000_000;
const PROGRESS_STEP_MB = 10;
/** The release is 77 MB. */
const MAX_ARCHIVE_MB = 200;

async function readBody(body: ReadableStream<Uint8Array>, onData: () => void): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let receivedMb = 0;
  let reportedMb = 0;
  for await (const chunk of body) {
    onData();
    chunks.push(chunk);
    receivedMb += chunk.length / BYTES_PER_MB;
    if (receivedMb > MAX_ARCHIVE_MB) {
      throw new Error(`the response exceeds ${MAX_ARCHIVE_MB} MB`);
    }
    if (receivedMb >= reportedMb + PROGRESS_STEP_MB) {
      reportedMb += PROGRESS_STEP_MB;
      // On stderr, because the stdout of `identify --json` is parsed.
      console.error(`Downloading the BirdNET weights: ${reportedMb} MB received`);
    }
  }
  return Buffer.concat(chunks);
}

/** fetch reports every network failure with a generic message and puts the reason in `cause`. */
function getFailureReason({ cause, message }: Error): string {
  return cause instanceof Error ? `connection failed: ${cause.message || cause.name}` : message;
}

/** `timeoutMs` limits the time without data, so that a slow connection can finish. */
export async function downloadArchive(url: string, timeoutMs: number): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`timeout: no data for ${timeoutMs / 1000} s`)),
    timeoutMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      throw new Error(`HTTP ${response.status}`);
    }
    return await readBody(response.body, () => timer.refresh());
  } catch (error) {
    throw new WeightsUnavailableError(url, getFailureReason(error as Error), { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
