import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as plist from 'plist';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';

const read = path => readFileSync(path, 'utf8');
const filesUnder = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));
const textUnder = (folder, pattern) => filesUnder(folder, pattern).map(read).join('\n');
const captures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(match => match[1])),
];

const MAIN = 'android/app/src/main';
const device = textUnder('src/device', /\.js$/);
const fonts = captures(read('src/theme/type.js'), /'(Inter-\w+)'/g).map(name => `${name}.ttf`);
const nativeLibraries = Object.keys(JSON.parse(read('package.json')).devDependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);

function linkedOn(platform) {
  const ask = command =>
    JSON.parse(
      execFileSync(process.execPath, [
        'node_modules/expo/bin/autolinking',
        command,
        '--json',
        '--platform',
        platform,
      ]),
    );
  return [
    ...Object.keys(ask('react-native-config').dependencies),
    ...ask('resolve').modules.map(({ packageName }) => packageName),
  ];
}

describe('the Android project', () => {
  const { manifest } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${MAIN}/AndroidManifest.xml`));
  const permissions = Object.fromEntries(
    manifest['uses-permission'].map(({ name, node }) => [
      name.split('.').at(-1),
      node !== 'remove',
    ]),
  );

  it('autolinks every native library', () => {
    expect(linkedOn('android')).toEqual(expect.arrayContaining(nativeLibraries));
  });

  it('has well-formed XML, and every resource that it or the code names', () => {
    const xml = filesUnder(MAIN, /\.xml$/).map(read);
    expect(xml.map(text => XMLValidator.validate(text))).toEqual(xml.map(() => true));

    const named = [
      ...captures(xml.join(), /@(?:drawable|mipmap|xml)\/((?!abc_)\w+)/g),
      ...captures(device, /smallIcon: '(\w+)'/g),
    ];
    expect(
      named.filter(name => filesUnder(`${MAIN}/res`, new RegExp(`\\b${name}\\.`)).length === 0),
    ).toEqual([]);
  });

  it('asks for the permissions that the code uses, and no others', () => {
    const usedBy = {
      NetInfo: ['INTERNET', 'ACCESS_NETWORK_STATE'],
      Vibration: ['VIBRATE'],
      'react-native-webrtc': ['CAMERA', 'RECORD_AUDIO', 'CHANGE_NETWORK_STATE'],
      'react-native-incall-manager': [
        'MODIFY_AUDIO_SETTINGS',
        'WAKE_LOCK',
        'BLUETOOTH',
        'BLUETOOTH_CONNECT',
      ],
      asForegroundService: [
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_CAMERA',
        'FOREGROUND_SERVICE_MICROPHONE',
        'FOREGROUND_SERVICE_DATA_SYNC',
      ],
      createTriggerNotification: [
        'POST_NOTIFICATIONS',
        'SCHEDULE_EXACT_ALARM',
        'RECEIVE_BOOT_COMPLETED',
      ],
      'react-native-biometrics': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
    };
    const needed = Object.keys(usedBy).flatMap(sign => (device.includes(sign) ? usedBy[sign] : []));
    expect(
      Object.keys(permissions)
        .filter(name => permissions[name])
        .sort(),
    ).toEqual(needed.sort());
  });

  it('keeps or removes each permission that a library’s manifest would add', () => {
    const added = nativeLibraries.flatMap(name =>
      captures(
        textUnder(`node_modules/${name}/android/src/main`, /^AndroidManifest/),
        /uses-permission[^>]*permission\.(\w+)/g,
      ),
    );
    expect(added.filter(name => !(name in permissions))).toEqual([]);
  });

  it('declares the service types that the code asks for, and no backup', () => {
    const { service, allowBackup } = manifest.application;
    const asked = captures(device, /(\w+): AndroidForegroundServiceType/g).join('|');
    expect(service).toContainEqual(
      expect.objectContaining({
        name: 'app.notifee.core.ForegroundService',
        foregroundServiceType: asked,
      }),
    );
    expect(allowBackup).toBe('false');
  });

  it('has the component, the fonts and the native methods that the code calls', () => {
    const kotlin = textUnder(MAIN, /\.kt$/);
    expect(kotlin).toContain(`String = "${JSON.parse(read('app.json')).name}"`);
    expect(captures(kotlin, /@ReactMethod\s+fun (\w+)/g)).toEqual(
      captures(device, /NogoyaDevice\.(\w+)\(/g),
    );
    expect(readdirSync('src/assets/fonts')).toEqual(expect.arrayContaining(fonts));
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Nogoya/Info.plist'));
  const { objects } = xcode.project('ios/Nogoya.xcodeproj/project.pbxproj').parseSync()
    .hash.project;

  const pathsOf = id =>
    objects.PBXVariantGroup[id]?.children.flatMap(({ value }) => pathsOf(value)) ??
    join('ios', objects.PBXFileReference[id].path.replaceAll('"', ''));
  const builtBy = phase =>
    Object.values(objects[phase])[0].files.flatMap(({ value }) =>
      pathsOf(objects.PBXBuildFile[value].fileRef),
    );

  it('autolinks every native library, and Firebase only when its file is there', () => {
    const linked = linkedOn('ios');
    const leftOut = existsSync('ios/Nogoya/GoogleService-Info.plist')
      ? []
      : nativeLibraries.filter(name => name.includes('firebase'));
    expect(nativeLibraries.filter(name => !linked.includes(name))).toEqual(leftOut);
  });

  it('builds exactly the sources and resources that are there', () => {
    const resources = [
      ...filesUnder('ios/Nogoya', /\.(xcassets|storyboard|xcprivacy|strings)$/),
      ...filesUnder('src/assets/fonts', /\.ttf$/),
    ];
    expect(builtBy('PBXSourcesBuildPhase').sort()).toEqual(
      filesUnder('ios/Nogoya', /\.(swift|m)$/).sort(),
    );
    expect(builtBy('PBXResourcesBuildPhase').sort()).toEqual(resources.sort());
  });

  it('gives the reason for each permission in French and English', () => {
    const reasons = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    expect(reasons).toEqual(
      expect.arrayContaining(
        ['Camera', 'Microphone', 'PhotoLibrary', 'FaceID'].map(name => `NS${name}UsageDescription`),
      ),
    );
    for (const language of ['fr', 'en']) {
      expect(
        captures(
          read(`ios/Nogoya/${language}.lproj/InfoPlist.strings`),
          /^(\w+) = "[^"]+";$/gm,
        ).sort(),
      ).toEqual(reasons.sort());
    }
  });

  it('declares the fonts, background work, the wallet’s scheme and no clear text', () => {
    expect(info).toMatchObject({
      UIAppFonts: fonts,
      UIBackgroundModes: ['audio', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: captures(
        textUnder('node_modules/expo-background-task/ios', /\.swift$/),
        /"(com\.expo\.modules\.backgroundtask\.processing)"/g,
      ),
      LSApplicationQueriesSchemes: ['wave', 'tel'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    });
  });

  it('states in its privacy manifest that it holds health data and tracks nobody', () => {
    const privacy = plist.parse(read('ios/Nogoya/PrivacyInfo.xcprivacy'));
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyCollectedDataTypes.map(type => type.NSPrivacyCollectedDataType),
    ).toContain('NSPrivacyCollectedDataTypeHealth');
  });
});

it('has store text in both languages, within the stores’ limits', () => {
  const limits = {
    title: 30,
    name: 30,
    subtitle: 30,
    short_description: 80,
    keywords: 100,
    description: 4000,
    full_description: 4000,
  };
  for (const [name, limit] of Object.entries(limits)) {
    const lengths = filesUnder('fastlane/metadata', new RegExp(`\\b${name}\\.txt$`)).map(
      file => read(file).trim().length,
    );
    expect([name, lengths.map(length => length > 0 && length <= limit)]).toEqual([
      name,
      [true, true],
    ]);
  }
});
