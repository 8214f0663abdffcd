import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import appConfig from '../../app.json';
import appPackage from '../../package.json';
import { isLegacyVersion } from '../../src/entitlement/legacyVersion';
import { PRODUCT_IDS } from '../../src/ports/purchases';
import { MODULE_DIRECTORY, PROJECT_DIRECTORY } from './codegen';

const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');

const ProjectSchema = v.object({
  objects: v.record(
    v.string(),
    v.object({
      isa: v.string(),
      path: v.optional(v.string(), ''),
      fileRef: v.optional(v.string(), ''),
      files: v.optional(v.array(v.string()), []),
      buildSettings: v.optional(v.record(v.string(), v.unknown()), {}),
    }),
  ),
});

const StoreProductsSchema = v.array(v.object({ productID: v.string(), type: v.string() }));
const StoreConfigSchema = v.object({
  products: StoreProductsSchema,
  subscriptionGroups: v.array(v.object({ subscriptions: StoreProductsSchema })),
});

function readIosFile(relativePath: string): string {
  return readFileSync(path.resolve(IOS_DIRECTORY, relativePath), 'utf8');
}

function readPlist(relativePath: string): Record<string, unknown> {
  return v.parse(v.record(v.string(), v.unknown()), plist.parse(readIosFile(relativePath)));
}

describe('project.pbxproj', () => {
  const projectText = readIosFile('PhotoBackupUsb.xcodeproj/project.pbxproj');
  const { objects } = v.parse(ProjectSchema, parseProject(projectText));
  const listObjects = (isa: string) => Object.values(objects).filter((object) => object.isa === isa);
  const buildSettings = listObjects('XCBuildConfiguration').map((object) => object.buildSettings);

  function listBuildPhaseFiles(isa: string): string[] {
    return listObjects(isa)
      .flatMap((phase) => phase.files)
      .map((buildFileId) => path.basename(objects[objects[buildFileId]?.fileRef ?? '']?.path ?? ''))
      .sort();
  }

  test('it and the scheme refer only to objects that exist', () => {
    const scheme = readIosFile('PhotoBackupUsb.xcodeproj/xcshareddata/xcschemes/PhotoBackupUsb.xcscheme');
    const objectIds = new Set((projectText + scheme).match(/\b[0-9A-F]{24}\b/g));

    expect([...objectIds].sort()).toEqual(Object.keys(objects).sort());
  });

  test('refers to exactly the files of the app directory', () => {
    const referencedNames = listObjects('PBXFileReference')
      .filter((file) => file.path.startsWith('PhotoBackupUsb/'))
      .map((file) => path.basename(file.path));
    const fileNames = readdirSync(path.join(IOS_DIRECTORY, 'PhotoBackupUsb'));

    expect(referencedNames.sort()).toEqual(fileNames.filter((name) => !name.startsWith('.')).sort());
  });

  test('compiles the app and scene delegates', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  });

  test('bundles the privacy manifest, and not the StoreKit test file', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      'Images.xcassets',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  test('builds the version of package.json for iPhone, iPad and Mac in both configurations', () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.photobackupusb',
      MARKETING_VERSION: appPackage.version,
      TARGETED_DEVICE_FAMILY: '1,2',
      SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD: 'YES',
    };

    expect(buildSettings.filter((settings) => 'INFOPLIST_FILE' in settings)).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });

  test('has a build number that no paid version had', () => {
    const buildNumbers = buildSettings.flatMap((settings) => settings.CURRENT_PROJECT_VERSION ?? []);

    expect(buildNumbers.map(String).map(isLegacyVersion)).toEqual([false, false]);
  });

  test('has the deployment target of the Podfile and the podspec', () => {
    const targets = new Set(buildSettings.map((settings) => String(settings.IPHONEOS_DEPLOYMENT_TARGET)));

    expect([...targets]).toEqual(['16.4']);
    expect(readIosFile('Podfile')).toContain("platform :ios, '16.4'");
    expect(readIosFile(path.join(MODULE_DIRECTORY, 'PhotoBackupNative.podspec'))).toContain(':ios => "16.4"');
  });
});

describe('Info.plist', () => {
  const info = readPlist('PhotoBackupUsb/Info.plist');

  test('explains the photo library permission and asks for no other', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(info.NSPhotoLibraryUsageDescription).toMatch(/USB drive/);
  });

  test('uses the scene life cycle', () => {
    expect(info).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      '$(PRODUCT_MODULE_NAME).SceneDelegate',
    );
  });

  test('permits the identifiers that the continued task registers', () => {
    const source = readIosFile(path.join(MODULE_DIRECTORY, 'ios/Modules/Device/ContinuedTask.swift'));

    expect(source).toContain('"\\(bundleId).sync.\\(');
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['$(PRODUCT_BUNDLE_IDENTIFIER).sync.*']);
  });
});

test('the privacy manifest declares no tracking, no collection, and a reason for each API', () => {
  const declareApi = (category: string, reasons: string[]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  });

  expect(readPlist('PhotoBackupUsb/PrivacyInfo.xcprivacy')).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      declareApi('FileTimestamp', ['C617.1', '3B52.1']),
      declareApi('DiskSpace', ['E174.1', '85F4.1']),
      declareApi('UserDefaults', ['CA92.1']),
      declareApi('SystemBootTime', ['35F9.1']),
    ],
  });
});

test('the scene starts the component that index.js registers', () => {
  expect(readIosFile('PhotoBackupUsb/SceneDelegate.swift')).toContain(`withModuleName: "${appConfig.name}"`);
});

test.each([
  ['LaunchIcon', 'imageset'],
  ['LaunchBackground', 'colorset'],
])('the asset catalog has %s, which the launch screen uses', (name, extension) => {
  const assetPath = path.join(
    IOS_DIRECTORY,
    `PhotoBackupUsb/Images.xcassets/${name}.${extension}/Contents.json`,
  );

  expect(readIosFile('PhotoBackupUsb/LaunchScreen.storyboard')).toContain(`"${name}"`);
  expect(existsSync(assetPath)).toBe(true);
});

test('the StoreKit file sells each product id, with both subscriptions in one group', () => {
  const config = v.parse(StoreConfigSchema, JSON.parse(readIosFile('PhotoBackupUsb/Products.storekit')));
  const [monthlyId, yearlyId, lifetimeId] = PRODUCT_IDS;

  expect(config).toEqual({
    products: [{ productID: lifetimeId, type: 'NonConsumable' }],
    subscriptionGroups: [
      {
        subscriptions: [
          { productID: monthlyId, type: 'RecurringSubscription' },
          { productID: yearlyId, type: 'RecurringSubscription' },
        ],
      },
    ],
  });
});
