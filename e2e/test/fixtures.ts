import { test as baseTest, expect } from '@playwright/test';
import path from 'node:path';

import {
  type PreviewServer,
  type PreviewServerOptions,
  startPreviewServer,
} from '../../dev/previewServer/previewServer';
import { probePort } from '../../dev/previewServer/probePort';
import { type MicrophoneInput, prepareFakeMicrophone } from './fakeMicrophone';
import { findChromium } from './findChromium';

const LOCAL_URL_PATTERN = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1):)/;

type PreviewOptions = Pick<PreviewServerOptions, 'model' | 'contributionServer'>;

type TestFixtures = {
  /** Fails every test whose page throws an uncaught error or makes an outside request. */
  pageMonitor: void;
  /** Starts another preview, with no reference pack, on the same Metro. Returns its URL. */
  startPreview: (options: PreviewOptions) => Promise<string>;
};

export const test = baseTest.extend<TestFixtures, { microphoneInput: MicrophoneInput }>({
  microphoneInput: ['bird', { scope: 'worker', option: true }],

  launchOptions: async ({ microphoneInput }, provide, { project, workerIndex }) => {
    const wavPath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
    const args = await prepareFakeMicrophone(microphoneInput, wavPath);
    await provide({ executablePath: findChromium(), args });
  },

  pageMonitor: [
    async ({ context }, provide) => {
      const requestUrls: string[] = [];
      const uncaughtErrors: Error[] = [];
      context.on('request', (request) => requestUrls.push(request.url()));
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await provide();
      expect(requestUrls.filter((url) => !LOCAL_URL_PATTERN.test(url))).toEqual([]);
      expect(uncaughtErrors).toEqual([]);
    },
    { auto: true },
  ],

  startPreview: async ({ baseURL }, provide) => {
    let server: PreviewServer | undefined;
    await provide(async (options) => {
      const port = await probePort(0);
      const metroUrl = baseURL!;
      server = await startPreviewServer({ ...options, port, metroUrl, referenceSamples: [] });
      return server.url;
    });
    await server?.stopServer();
  },
});
