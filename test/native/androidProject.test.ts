import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import appConfiguration from '../../app.json';
import projectPackage from '../../package.json';
import { MODULE_DIRECTORY, PROJECT_DIRECTORY } from './codegen';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'app/src/main/res';

const NodeSchema = v.record(v.string(), v.unknown());
const AttributesSchema = v.optional(v.record(v.string(), v.string()), {});

interface XmlElement {
  /** The element names from the root, such as `manifest/application`. */
  elementPath: string;
  attributes: Record<string, string>;
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'android', relativePath), 'utf8');
}

function flattenNodes(nodes: unknown, parentPath: string): XmlElement[] {
  return v.parse(v.array(NodeSchema), nodes).flatMap(({ ':@': attributes, ...content }) =>
    Object.entries(content).flatMap(([name, children]) => {
      if (name === '#text') return [];
      const elementPath = path.posix.join(parentPath, name);
      const element = { elementPath, attributes: v.parse(AttributesSchema, attributes) };
      return [element, ...flattenNodes(children, elementPath)];
    }),
  );
}

function parseElements(relativePath: string): XmlElement[] {
  const parser = new XMLParser({ preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' });
  return flattenNodes(parser.parse(readProjectFile(relativePath)), '');
}

function findAttributes(relativePath: string, elementPath: string): Record<string, string>[] {
  return parseElements(relativePath)
    .filter((element) => element.elementPath === elementPath)
    .map((element) => element.attributes);
}

function listResourceFiles(): string[] {
  const directory = path.join(PROJECT_DIRECTORY, 'android', RESOURCE_DIRECTORY);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.extname(filePath) !== '')
    .map((filePath) => path.join(RESOURCE_DIRECTORY, filePath));
}

/** The references, such as `@drawable/ic_notification`, that resolve to `filePath`. */
function listDefinedResources(filePath: string): string[] {
  const [type = ''] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`];
  return parseElements(filePath).map(
    ({ elementPath, attributes }) => `@${path.posix.basename(elementPath)}/${attributes.name ?? ''}`,
  );
}

describe('manifest', () => {
  const permissions = findAttributes(MANIFEST_PATH, 'manifest/uses-permission');
  const permissionNames = permissions.map((attributes) => attributes['android:name']);

  test('declares the photo permissions that Kotlin requests, those of the service, and INTERNET', () => {
    const rulesPath = 'android/src/main/java/com/photobackupusb/core/library/PhotoPermission.kt';
    const rulesSource = readFileSync(path.join(MODULE_DIRECTORY, rulesPath), 'utf8');

    expect(new Set(permissionNames)).toEqual(
      new Set([
        ...(rulesSource.match(/android\.permission\.\w+/g) ?? []),
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.WAKE_LOCK',
        'android.permission.INTERNET',
      ]),
    );
  });

  test('limits only READ_EXTERNAL_STORAGE to older releases', () => {
    expect(permissions.filter((attributes) => 'android:maxSdkVersion' in attributes)).toEqual([
      { 'android:name': 'android.permission.READ_EXTERNAL_STORAGE', 'android:maxSdkVersion': '32' },
    ]);
  });

  test('removes INTERNET from release builds', () => {
    expect(findAttributes('app/src/release/AndroidManifest.xml', 'manifest/uses-permission')).toEqual([
      { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    ]);
  });

  test('gives the service of react-native-background-actions the dataSync type', () => {
    const libraryPath =
      '../node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml';
    const packageName = findAttributes(libraryPath, 'manifest')[0]?.package;
    const className = findAttributes(libraryPath, 'manifest/application/service')[0]?.['android:name'];

    expect(findAttributes(MANIFEST_PATH, 'manifest/application/service')).toEqual([
      {
        'android:name': [packageName, className].join(''),
        'android:exported': 'false',
        'android:foregroundServiceType': 'dataSync',
      },
    ]);
  });

  test('turns backup off and names the extraction rules', () => {
    expect(findAttributes(MANIFEST_PATH, 'manifest/application')).toMatchObject([
      { 'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules' },
    ]);
  });
});

describe('resources', () => {
  const definedResources = listResourceFiles().flatMap(listDefinedResources);

  test.each(['cloud-backup', 'device-transfer'])('exclude all app data from %s', (sectionName) => {
    const rulesPath = `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;

    expect(findAttributes(rulesPath, `data-extraction-rules/${sectionName}/exclude`)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
    );
  });

  test('resolve every reference', () => {
    const xmlPaths = [MANIFEST_PATH, ...listResourceFiles().filter((filePath) => filePath.endsWith('.xml'))];
    // AppCompat defines the resources with the prefix `abc_`.
    const references = xmlPaths.flatMap(
      (xmlPath) => readProjectFile(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
    );

    expect(references).toContain('@mipmap/ic_launcher');
    expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
  });

  test('include the notification icon, which the service looks up by name', () => {
    expect(definedResources).toContain('@drawable/ic_notification');
  });
});

describe('build', () => {
  test('requires Android 11', () => {
    expect(readProjectFile('build.gradle')).toContain('minSdkVersion = 30');
  });

  test('has the version of package.json', () => {
    expect(readProjectFile('app/build.gradle')).toContain(`versionName "${projectPackage.version}"`);
  });

  test('starts the component that index.js registers', () => {
    const activitySource = readProjectFile('app/src/main/java/com/photobackupusb/MainActivity.kt');

    expect(activitySource).toContain(`getMainComponentName(): String = "${appConfiguration.name}"`);
  });
});
