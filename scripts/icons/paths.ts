import path from 'node:path';

import { ROOT_DIRECTORY } from '../../model/paths';

export const PLUMAGE_PATH = path.join(ROOT_DIRECTORY, 'data/plumage.csv');
export const SPECIES_ICON_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/species');
export const APP_ARTWORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/images');
