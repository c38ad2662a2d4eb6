import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDownloader, type DownloadFile } from './downloader';
import { startArchiveServer } from './test/startArchiveServer';

vi.mock('node:timers/promises', () => ({ setTimeout: vi.fn() }));

function startStatusServer(statusCode: number) {
  return startArchiveServer((_, response) => response.writeHead(statusCode).end());
}

function startRedirectServer() {
  return startArchiveServer((request, response) =>
    request.url === '/file'
      ? response.end('audio')
      : response.writeHead(302, { location: '/file' }).end(),
  );
}

async function expectFailedDownloads(downloadFile: DownloadFile, url: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    await expect(downloadFile(url)).rejects.toThrow('Cannot download');
  }
}

describe('createDownloader', () => {
  it('follows a redirect', async () => {
    const { url } = await startRedirectServer();

    expect(String(await createDownloader()(url))).toBe('audio');
  });

  it('waits one second before each further request, a redirect included', async () => {
    const { url } = await startRedirectServer();
    const clock = vi.spyOn(performance, 'now').mockReturnValue(5000);
    onTestFinished(() => clock.mockRestore());
    vi.mocked(sleep).mockClear();
    const downloadFile = createDownloader();

    await downloadFile(url);
    await downloadFile(`${url}/file`);

    expect(vi.mocked(sleep).mock.calls).toEqual([[0], [1000], [1000]]);
  });

  it('rejects a redirect loop', async () => {
    const { url } = await startArchiveServer((_, response) =>
      response.writeHead(302, { location: '/' }).end(),
    );

    await expect(createDownloader()(url)).rejects.toThrow('HTTP 302');
  });

  it('rejects a body that does not end within timeoutMs', async () => {
    const { url } = await startArchiveServer((_, response) => response.write('partial'));

    await expect(createDownloader({ timeoutMs: 100 })(url)).rejects.toThrow('timeout');
  });

  it('rejects a body larger than maxBytes', async () => {
    const { url } = await startRedirectServer();

    await expect(createDownloader({ maxBytes: 4 })(url)).rejects.toThrow('exceeds 4 bytes');
  });

  it.each([429, 503])('stops requesting from a host after five %i responses', async (status) => {
    const { url, requestPaths } = await startStatusServer(status);

    await expectFailedDownloads(createDownloader(), url, 7);

    expect(requestPaths).toHaveLength(5);
  });

  it('keeps requesting from a host after five 404 responses', async () => {
    const { url, requestPaths } = await startStatusServer(404);

    await expectFailedDownloads(createDownloader(), url, 7);

    expect(requestPaths).toHaveLength(7);
  });
});
