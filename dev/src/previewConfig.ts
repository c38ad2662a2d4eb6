import type { ModelManifest } from '../../mobile/src/analysis/modelManifest';
import type { ReferenceSample } from '../../mobile/src/types/species';

/** The routes that the preview server answers itself. Metro answers every other one. */
export const PREVIEW_ROUTES = {
  clips: '/preview/clips',
  config: '/preview/config.json',
  fonts: '/preview/fonts',
  model: '/preview/model',
  onnxRuntime: '/preview/onnxruntime',
  reference: '/preview/reference',
};

export type ModelConfig =
  | { kind: 'birdnet'; manifest: ModelManifest; isTestCopy: boolean }
  | { kind: 'standIn'; reason: string };

/** Fetched at run time, so that previews with different options can share Metro's cache. */
export type PreviewConfig = {
  model: ModelConfig;
  /** Empty when no reference pack is installed. */
  referenceSamples: ReferenceSample[];
  /** Null when the fake contribution server is in use. */
  contributionServer: { url: string; testLogin: { username: string; password: string } } | null;
};

export async function loadPreviewConfig(): Promise<PreviewConfig> {
  const response = await fetch(PREVIEW_ROUTES.config);
  return (await response.json()) as PreviewConfig;
}

/** Says which classifier is in use and why, for the terminal and the panel. */
export function describeModel(model: ModelConfig): string {
  if (model.kind === 'standIn') {
    return (
      `The stand-in classifier is in use and knows only the demo birds. ${model.reason} ` +
      'To run BirdNET on a closed network: npm run dev -- --test-model'
    );
  }
  const source = model.isTestCopy
    ? "the test copy, because the makers' weights are not available"
    : "the makers' weights";
  return `${model.manifest.version}, built from ${source}.`;
}
