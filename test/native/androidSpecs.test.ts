import path from 'node:path';
import { MODULE_DIRECTORY, readSourceFiles, runCodegen } from './codegen';

// The modules cannot be compiled without the Android SDK, so this compares the source texts.

const MODULE_NAMES = ['Device', 'Drive', 'PhotoLibrary', 'Purchases'];

const KOTLIN_TYPES = new Map([
  ['boolean', 'Boolean'],
  ['double', 'Double'],
  ['@Nullable String', 'String?'],
]);

const generatedFiles = runCodegen('android');
const kotlinFiles = readSourceFiles(path.join(MODULE_DIRECTORY, 'android/src/main'));

function getFileText(files: Map<string, string>, fileName: string): string {
  const text = files.get(fileName);
  if (text === undefined) throw new Error(`fileName=${fileName} does not exist`);
  return text;
}

function splitParameters(parameterList: string): string[] {
  return parameterList
    .split(',')
    .map((parameter) => parameter.trim())
    .filter((parameter) => parameter !== '');
}

function convertJavaParameter(parameter: string): string {
  const nameIndex = parameter.lastIndexOf(' ') + 1;
  const javaType = parameter.slice(0, nameIndex - 1);
  return `${parameter.slice(nameIndex)}: ${KOTLIN_TYPES.get(javaType) ?? javaType}`;
}

/** In Kotlin's syntax, sorted. */
function parseAbstractMethods(javaSource: string): string[] {
  return [...javaSource.matchAll(/public abstract \w+ (\w+)\(([^)]*)\);/g)]
    .map(
      ([, name = '', list = '']) => `${name}(${splitParameters(list).map(convertJavaParameter).join(', ')})`,
    )
    .sort();
}

/** Only methods that take a promise, which leaves out the lifecycle methods. Sorted. */
function parseOverrides(kotlinSource: string): string[] {
  return [...kotlinSource.matchAll(/override fun (\w+)\(([^)]*Promise[^)]*)\)/g)]
    .map(([, name = '', list = '']) => `${name}(${splitParameters(list).join(', ')})`)
    .sort();
}

function findEmitterNames(source: string): string[] {
  return [...new Set(source.match(/emitOn\w+/g))].sort();
}

test('covers every generated spec', () => {
  const specFileNames = [...generatedFiles.keys()].filter((fileName) => fileName.endsWith('.java')).sort();

  expect(specFileNames).toEqual(MODULE_NAMES.map((name) => `Native${name}Spec.java`));
});

describe.each(MODULE_NAMES)('%sModule', (name) => {
  const javaSource = getFileText(generatedFiles, `Native${name}Spec.java`);
  const kotlinSource = getFileText(kotlinFiles, `${name}Module.kt`);

  test('extends its spec, in the same package', () => {
    expect(kotlinSource).toContain(`Native${name}Spec(context)`);
    expect(/^package ([\w.]+)/m.exec(kotlinSource)?.[1]).toBe(/^package ([\w.]+)/m.exec(javaSource)?.[1]);
  });

  test('overrides every method with the generated parameters', () => {
    const expectedMethods = parseAbstractMethods(javaSource);

    expect(expectedMethods).not.toEqual([]);
    expect(parseOverrides(kotlinSource)).toEqual(expectedMethods);
  });

  test('emits every event that exists on Android', () => {
    const expectedNames = findEmitterNames(javaSource).filter((name) => !name.includes('ContinuedTask'));

    expect(findEmitterNames(kotlinSource)).toEqual(expectedNames);
  });

  test('is registered in the package', () => {
    const packageSource = getFileText(kotlinFiles, 'PhotoBackupPackage.kt');

    expect(packageSource).toContain(`Native${name}Spec.NAME -> ${name}Module(`);
    expect(packageSource).toContain(`Native${name}Spec.NAME to ${name}Module::class.java`);
  });
});
