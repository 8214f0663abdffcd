import { readFileSync } from 'node:fs';
import path from 'node:path';
import modulePackage from '../../modules/photo-backup/package.json';
import { MODULE_DIRECTORY, readSourceFiles, runCodegen } from './codegen';

// A missing protocol method is only a warning in Xcode, and a crash when JavaScript calls it.

interface Parameter {
  label: string;
  type: string;
  name: string;
}

const SWIFT_TYPES: Record<string, string> = {
  'NSString*': 'String',
  'NSString*_Nullable': 'String?',
  'NSArray*': '[String]',
  double: 'Double',
  BOOL: 'Bool',
  RCTPromiseResolveBlock: '@escaping Resolve',
  RCTPromiseRejectBlock: '@escaping Reject',
};

const generatedHeader = runCodegen('ios').get('PhotoBackupSpec.h') ?? '';
const sourceFiles = readSourceFiles(path.join(MODULE_DIRECTORY, 'ios'));
const { modulesProvider } = modulePackage.codegenConfig.ios;

function listCaptures(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

function getGeneratedSection(declaration: string): string {
  const start = generatedHeader.indexOf(`${declaration} `);
  if (start === -1) throw new Error(`declaration=${declaration} is not in the generated header`);
  return generatedHeader.slice(start, generatedHeader.indexOf('@end', start));
}

function parseParameters(signature: string): Parameter[] {
  return listCaptures(signature, /(\w+):\(([^)]+)\)(\w+)/g).map(([label = '', type = '', name = '']) => ({
    label,
    type: type.replaceAll(' ', ''),
    name,
  }));
}

function formatSelector(parameters: Parameter[]): string {
  return parameters.map(({ label }) => `${label}:`).join('');
}

/** The `void` methods that have parameters, which are those of the spec. */
function parseAdapterMethods(source: string): { parameters: Parameter[]; body: string }[] {
  return listCaptures(source, /^- \(void\)(\w+:[^{]+)\{([^}]*)\}/gm).map(([signature = '', body = '']) => ({
    parameters: parseParameters(signature),
    body: body.replace(/\s+/g, ' ').trim(),
  }));
}

function parseSwiftMethods(source: string) {
  const pattern = /@objc\(([\w:]+:)\)\s+public func \w+\(([^)]*)\)/g;
  return listCaptures(source, pattern).map(([selector, parameterList = '']) => ({
    selector,
    parameters: listCaptures(parameterList, /(\w+): ([^,\n]+)/g).map(([name, type]) => ({ name, type })),
  }));
}

test('every module of the spec has a provider class', () => {
  const moduleNames = listCaptures(generatedHeader, /@protocol (\w+)Spec /g).flat();

  expect(Object.keys(modulesProvider).sort()).toEqual(moduleNames.sort());
});

test('the adapters import the Swift header under the name of the pod', () => {
  const podspec = readFileSync(path.join(MODULE_DIRECTORY, 'PhotoBackupNative.podspec'), 'utf8');

  expect(podspec).toContain('s.name = "PhotoBackupNative"');
  expect(sourceFiles.get('PhotoBackupImports.h')).toContain('#import "PhotoBackupNative-Swift.h"');
});

describe.each(Object.entries(modulesProvider))('%s', (moduleName, className) => {
  const swiftClassName = `${moduleName.replace('Native', '')}Module`;
  const adapterSource = sourceFiles.get(`${className}.mm`) ?? '';
  const swiftSource = sourceFiles.get(`${swiftClassName}.swift`) ?? '';
  const specMethods = listCaptures(getGeneratedSection(`@protocol ${moduleName}Spec`), /- \(void\)([^;]+);/g)
    .flat()
    .map(parseParameters);
  const eventNames = listCaptures(
    getGeneratedSection(`@interface ${moduleName}SpecBase`),
    /emit(On\w+:?)/g,
  ).flat();

  test('the adapter registers under the name of the spec', () => {
    expect(adapterSource).toContain(`@interface ${className} : ${moduleName}SpecBase <${moduleName}Spec,`);
    expect(adapterSource).toContain(`return @"${moduleName}";`);
    expect(adapterSource).toContain(`std::make_shared<facebook::react::${moduleName}SpecJSI>(params)`);
  });

  test('the adapter implements each generated method with the same types', () => {
    expect(specMethods).not.toEqual([]);
    expect(parseAdapterMethods(adapterSource).map(({ parameters }) => parameters)).toEqual(specMethods);
  });

  test('the adapter forwards each argument under its own label', () => {
    const expectedBodies = specMethods.map(
      (parameters) => `[_module ${parameters.map(({ label, name }) => `${label}:${name}`).join(' ')}];`,
    );

    expect(parseAdapterMethods(adapterSource).map(({ body }) => body)).toEqual(expectedBodies);
  });

  test('the Swift class exposes each generated selector with the same parameters', () => {
    const expectedMethods = specMethods.map((parameters) => ({
      selector: formatSelector(parameters),
      parameters: parameters.map(({ name, type }) => ({ name, type: SWIFT_TYPES[type] })),
    }));

    expect(parseSwiftMethods(swiftSource)).toEqual(expectedMethods);
  });

  test('the adapter creates the Swift class through its initializer', () => {
    const initializer = listCaptures(adapterSource, /(\w+:)\^/g)
      .flat()
      .join('');

    expect(adapterSource).toContain(`[[PB${swiftClassName} alloc]`);
    expect(swiftSource).toContain(`@objc(PB${swiftClassName})`);
    expect(swiftSource).toContain(`@objc(${initializer})`);
  });

  test('the adapter emits each generated event', () => {
    expect(listCaptures(adapterSource, /\[weakSelf emit(On\w+:?)/g).flat()).toEqual(eventNames);
  });
});
