import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../model/paths';
import { runExpo } from '../runExpo';

const COPIED_PATH = /^($|package\.json$|(mobile|watch)($|\/))/;
const SKIPPED_PATH =
  /^mobile\/(ios|android|dist|node_modules|src|assets\/(model|reference|species))$/;

/**
 * Runs `expo prebuild` on a temporary copy of mobile/ and watch/. `readProjectFile` takes a path
 * relative to the copy of mobile/, such as `android/settings.gradle`.
 */
export async function prebuildTemporaryCopy(environment: Record<string, string> = {}) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'yardsong-prebuild-'));
  const projectDirectory = path.join(rootDirectory, 'mobile');
  const removeCopy = () => rm(rootDirectory, { recursive: true });
  try {
    await cp(ROOT_DIRECTORY, rootDirectory, {
      recursive: true,
      filter: (sourcePath) => {
        const relativePath = path.relative(ROOT_DIRECTORY, sourcePath);
        return COPIED_PATH.test(relativePath) && !SKIPPED_PATH.test(relativePath);
      },
    });
    await symlink(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(rootDirectory, 'node_modules'),
    );
    await runExpo('cli', ['prebuild', '--no-install'], { projectDirectory, environment });
  } catch (error) {
    await removeCopy();
    throw error;
  }
  return {
    projectDirectory,
    readProjectFile: (relativePath: string) =>
      readFile(path.join(projectDirectory, relativePath), 'utf8'),
    removeCopy,
  };
}
