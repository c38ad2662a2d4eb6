import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const MODEL_ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/model');
export const SPECIES_LIST_PATH = path.join(ROOT_DIRECTORY, 'data/species.csv');
export const NON_BIRD_LABELS_PATH = path.join(ROOT_DIRECTORY, 'data/non_bird_labels.txt');
