import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import modulePackage from '../../modules/photo-backup/package.json';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/photo-backup');

function runScript(scriptPath: string, scriptArguments: string[]): void {
  execFileSync(process.execPath, [
    path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath),
    ...scriptArguments,
  ]);
}

/** The text of every file under `directory`, by file name. */
export function readSourceFiles(directory: string): Map<string, string> {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  return new Map(
    files.map((file) => [file.name, readFileSync(path.join(file.parentPath, file.name), 'utf8')]),
  );
}

/**
 * Runs React Native's codegen on the module's specs, as the phone build does. Returns the text of
 * each generated file by its name, such as `PhotoBackupSpec.h` or `NativeDriveSpec.java`.
 */
export function runCodegen(platform: 'ios' | 'android'): Map<string, string> {
  const { name, jsSrcsDir, android } = modulePackage.codegenConfig;
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'photo-backup-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
      schemaPath,
      path.join(MODULE_DIRECTORY, jsSrcsDir),
    ]);
    runScript('react-native/scripts/generate-specs-cli.js', [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${name}`,
      `--javaPackageName=${android.javaPackageName}`,
      '--libraryType=modules',
    ]);
    return readSourceFiles(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
