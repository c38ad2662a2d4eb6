import { createHttpContributionApi } from './httpContributionApi';

const FIELDS = {
  id: '0b8f5f0e-6a55-4c0c-9d53-0c1d1f0a7c11',
  installId: '7d1c2a44-2f0b-4f6e-8a3e-5b9e6c7d8e22',
  archiveConsent: false,
  recordedAt: '2026-05-04T10:30:00.000Z',
};

function uploadWithOptions(options) {
  return createHttpContributionApi({
    baseUrl: 'https://server.invalid',
    openAudioFile: async () => new Blob(['audio']),
    ...options,
  }).uploadContribution(FIELDS, 'file:///recording.m4a');
}

function createFetch(status, body) {
  return jest.fn(async () => new Response(body, { status }));
}

function waitForAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed: canceled')));
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('uploadContribution', () => {
  it('is sent on a 201 with the same id', async () => {
    const fetch = createFetch(201, JSON.stringify({ id: FIELDS.id }));

    expect(await uploadWithOptions({ fetch })).toEqual({ outcome: 'sent' });
  });

  it('accepts a baseUrl with a trailing slash', async () => {
    const fetch = createFetch(201, '');

    await uploadWithOptions({ fetch, baseUrl: 'https://server.invalid/api/' });

    expect(fetch.mock.calls[0][0]).toBe('https://server.invalid/api/contributions');
  });

  it('does not follow a redirect with the recording', async () => {
    const fetch = createFetch(201, '');

    await uploadWithOptions({ fetch });

    expect(fetch.mock.calls[0][1].redirect).toBe('error');
  });

  it.each([
    ['a Wi-Fi login page answers 200', 200, '<html>Log in</html>'],
    ['a Wi-Fi login page answers 511', 511, '<html>Log in</html>'],
    ['a 200 has the same id', 200, JSON.stringify({ id: FIELDS.id })],
    ['a 201 has another id', 201, JSON.stringify({ id: FIELDS.installId })],
    ['a 201 has no object', 201, 'null'],
  ])('is unreachable when %s', async (_name, status, body) => {
    expect(await uploadWithOptions({ fetch: createFetch(status, body) })).toEqual({
      outcome: 'unreachable',
    });
  });

  it('is unreachable when there is no route to the server', async () => {
    const fetch = jest.fn().mockRejectedValue(new Error('fetch failed: No route to host'));

    expect(await uploadWithOptions({ fetch })).toEqual({ outcome: 'unreachable' });
  });

  it("is rejected on a 4xx, with the server's message", async () => {
    const fetch = createFetch(400, JSON.stringify({ message: 'id must be a UUID' }));

    expect(await uploadWithOptions({ fetch })).toEqual({
      outcome: 'rejected',
      message: "The server didn't accept this recording (error 400). id must be a UUID",
    });
  });

  it("leaves a proxy's HTML out of the message", async () => {
    const { message } = await uploadWithOptions({
      fetch: createFetch(413, '<html>Too large</html>'),
    });

    expect(message).toBe("The server didn't accept this recording (error 413).");
  });

  it('is retryable on a 5xx', async () => {
    expect((await uploadWithOptions({ fetch: createFetch(503, '') })).outcome).toBe('retryable');
  });

  it.each([
    ['response', (_url, { signal }) => waitForAbort(signal)],
    [
      'response body',
      async (_url, { signal }) => ({ status: 201, text: () => waitForAbort(signal) }),
    ],
  ])('is retryable when the %s takes 30 s', async (_name, fetch) => {
    jest.useFakeTimers();
    const onResult = jest.fn();
    uploadWithOptions({ fetch }).then(onResult);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onResult).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({
      outcome: 'retryable',
      message: 'The server took too long to answer.',
    });
  });

  it.each([
    ['cannot be opened', () => Promise.reject(new Error('No such file'))],
    ['has size 0', async () => new Blob([])],
  ])('is rejected without a request when the file %s', async (_name, openAudioFile) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const fetch = jest.fn();

    expect((await uploadWithOptions({ fetch, openAudioFile })).outcome).toBe('rejected');
    expect(fetch).not.toHaveBeenCalled();
  });
});
