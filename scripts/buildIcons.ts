import { writeAppArtwork } from './icons/appArtwork';
import { APP_ARTWORK_DIRECTORY, PLUMAGE_PATH, SPECIES_ICON_DIRECTORY } from './icons/paths';
import { readPlumages } from './icons/plumage';
import { writeSpeciesIcons } from './icons/speciesIcons';
import { runCommand } from './lib/runCommand';

async function main(): Promise<void> {
  const plumages = readPlumages(PLUMAGE_PATH);
  await writeAppArtwork(APP_ARTWORK_DIRECTORY);
  await writeSpeciesIcons(plumages, SPECIES_ICON_DIRECTORY);
  console.log(`Rendered the app artwork and ${plumages.length} species icons.`);
}

runCommand(main);
