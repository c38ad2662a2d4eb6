import { getSpecies } from '../../mobile/src/species/catalog';
import clips from '../clips/clips.json';
import { preloadAsset } from './fetchBlob';
import { PREVIEW_ROUTES } from './previewConfig';

export type StarterClip = (typeof clips)[number] & { fileUri: string; label: string };

export function loadStarterClips(): Promise<StarterClip[]> {
  return Promise.all(
    clips.map(async (clip) => ({
      ...clip,
      fileUri: await preloadAsset(`${PREVIEW_ROUTES.clips}/${clip.file}`),
      label: clip.speciesIds.map((speciesId) => getSpecies(speciesId).commonName).join(', '),
    })),
  );
}
