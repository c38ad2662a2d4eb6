import { z } from 'zod';

import type {
  ContributionApi,
  ContributionFields,
  UploadResult,
} from '../contributions/contributionApi';
import { logError } from '../logging/logError';

export const UPLOAD_TIMEOUT_MS = 30_000;

const STATUS_CREATED = 201;
/** Sent by a Wi-Fi login page (RFC 6585), never by the server. */
const STATUS_NETWORK_AUTHENTICATION_REQUIRED = 511;
const MAX_MESSAGE_LENGTH = 200;

const responseBodySchema = z.object({ id: z.string(), message: z.string() }).partial().catch({});

type ResponseBody = z.infer<typeof responseBodySchema>;

type HttpContributionApiOptions = {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openAudioFile: (fileUri: string) => Promise<Blob>;
  timeoutMs?: number;
};

export function buildContributionForm(fields: ContributionFields, audio: Blob): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  // Expo's FormData takes the part's name and type from the File. The server ignores both.
  form.append('audio', audio);
  return form;
}

async function readResponseBody(response: Response): Promise<ResponseBody> {
  const text = await response.text();
  try {
    return responseBodySchema.parse(JSON.parse(text));
  } catch {
    // Proxies and Wi-Fi login pages answer with HTML, so the status alone decides.
    return {};
  }
}

function getUploadResult(status: number, body: ResponseBody, expectedId: string): UploadResult {
  if (status === STATUS_CREATED && body.id === expectedId) {
    return { outcome: 'sent' };
  }
  if (status < 400 || status === STATUS_NETWORK_AUTHENTICATION_REQUIRED) {
    return { outcome: 'unreachable' };
  }
  if (status >= 500) {
    return { outcome: 'retryable', message: `The server had a problem (error ${status}).` };
  }
  const cause = body.message?.slice(0, MAX_MESSAGE_LENGTH) ?? '';
  const message = `The server didn't accept this recording (error ${status}). ${cause}`;
  return { outcome: 'rejected', message: message.trim() };
}

export function createHttpContributionApi({
  baseUrl,
  fetch,
  openAudioFile,
  timeoutMs = UPLOAD_TIMEOUT_MS,
}: HttpContributionApiOptions): ContributionApi {
  const url = `${baseUrl.replace(/\/+$/, '')}/contributions`;

  async function postForm(form: FormData, expectedId: string): Promise<UploadResult> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        method: 'POST',
        body: form,
        // A redirect comes from a Wi-Fi login page, which must not receive the recording.
        redirect: 'error',
        signal: controller.signal,
      });
      return getUploadResult(response.status, await readResponseBody(response), expectedId);
    } catch {
      // The error type of an aborted request differs between runtimes; the signal does not.
      return controller.signal.aborted
        ? { outcome: 'retryable', message: 'The server took too long to answer.' }
        : { outcome: 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  }

  async function uploadContribution(
    fields: ContributionFields,
    audioUri: string,
  ): Promise<UploadResult> {
    const audio = await openAudioFile(audioUri).catch(logError);
    // A missing expo-file-system File has size 0 and would fail inside fetch like a network error.
    if (!audio?.size) {
      return { outcome: 'rejected', message: "The recording's audio file couldn't be read." };
    }
    return postForm(buildContributionForm(fields, audio), fields.id);
  }

  return { uploadContribution };
}
