// Checks the Kotlin and Swift source without the Android and Apple SDKs: every file is parsed, and
// the files without platform imports are compiled and tested.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../model/paths';
import { runCommand } from './lib/runCommand';
import { runTool } from './native/runTool';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native');
const VECTORS_PATH = 'watch/test/outbox-vectors.txt';
const KOTLIN_TEST_PATHSPECS = [
  'watch/wear/src/main/java/app/yardsong/watch/outbox',
  'mobile/modules/yardsong-wear/android/src/main/java/app/yardsong/wear/Inbox.kt',
  'watch/test/kotlin',
  'mobile/modules/yardsong-audio/android/src/main/java/app/yardsong/audio/MonoSampleCollector.kt',
  'mobile/modules/yardsong-audio/test',
];
const KOTLIN_MAIN_CLASSES = [
  'app.yardsong.test.MainKt',
  'app.yardsong.audio.MonoSampleCollectorTestKt',
];
const SWIFT_TEST_PATHSPECS = ['watch/apple/Outbox', 'watch/test/swift'];

/** Returns the files that match `pathspecs` and that git does not ignore. */
function listSourceFiles(pathspecs: string[]): string[] {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...pathspecs];
  const output = execFileSync('git', args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  return output.trim().split('\n');
}

function checkKotlin(): void {
  const sourceFiles = listSourceFiles(['*.kt', '*.kts']);
  runTool('ktlint', ['--relative', ...sourceFiles]);
  console.log(`Kotlin: ${sourceFiles.length} files linted`);

  const jarPath = path.join(OUTPUT_DIRECTORY, 'kotlin-tests.jar');
  const testFiles = listSourceFiles(KOTLIN_TEST_PATHSPECS);
  runTool('kotlinc', [...testFiles, '-Werror', '-include-runtime', '-d', jarPath]);
  for (const mainClass of KOTLIN_MAIN_CLASSES) {
    runTool('java', ['-classpath', jarPath, mainClass, VECTORS_PATH]);
  }
}

function checkSwift(): void {
  const sourceFiles = listSourceFiles(['*.swift']);
  // One at a time, because the files belong to different modules.
  sourceFiles.forEach((sourceFile) => runTool('swiftc', ['-parse', sourceFile]));
  console.log(`Swift: ${sourceFiles.length} files parsed`);

  const programPath = path.join(OUTPUT_DIRECTORY, 'swift-tests');
  const testFiles = listSourceFiles(SWIFT_TEST_PATHSPECS);
  runTool('swiftc', [...testFiles, '-warnings-as-errors', '-o', programPath]);
  runTool(programPath, [VECTORS_PATH]);
}

function main(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkKotlin();
  checkSwift();
}

runCommand(main);
