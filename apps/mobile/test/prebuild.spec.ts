// Run by Vitest (npm run test:native). Generating the native projects needs no Android or Apple SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'ffm-prebuild-'));
const android = join(project, 'android/app/src/main');
const ios = join(project, 'ios/Franquias');

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const findAll = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, found]) => found);

function plistStrings(plist: string, key: string) {
  const [value] = findAll(plist, new RegExp(`<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`, 'gs'));
  return findAll(value, /<string>(.*?)<\/string>/g);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'locales/system']) {
    cpSync(join('apps/mobile', name), join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('on Android, the app and its npm packages ask only for the documented permissions', () => {
  const manifests = Object.keys(JSON.parse(read('package-lock.json')).packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .concat(join(android, 'AndroidManifest.xml'))
    .map((file) => read(file))
    .join('');
  const asked = findAll(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  const removed = findAll(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)" tools:node="remove"/g);
  expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('on iOS, the app asks only for Face ID, push and background time', () => {
  const plist = read(ios, 'Info.plist');
  expect(findAll(plist, /<key>(\w+UsageDescription)</g)).toEqual(['NSFaceIDUsageDescription']);
  expect(plistStrings(plist, 'UIBackgroundModes').sort()).toEqual(['fetch', 'processing']);
  expect(findAll(read(ios, 'Franquias.entitlements'), /<key>(.*?)</g)).toEqual(['aps-environment']);
});

test("the system's texts are Portuguese, and English on an English phone", () => {
  expect(plistStrings(read(ios, 'Info.plist'), 'NSFaceIDUsageDescription')[0]).toContain('sem digitar a senha');
  expect(read(ios, 'Supporting/pt-BR.lproj/InfoPlist.strings')).toContain('sem digitar a senha');
  expect(read(ios, 'Supporting/en.lproj/InfoPlist.strings')).toContain('without typing your password');
  expect(read(android, 'res/values/strings.xml')).toContain('Franquias');
  expect(read(android, 'res/values-b+en/strings.xml')).toContain('Franchises');
});

test('a release build allows no plain HTTP to the internet, and Android does not back its data up', () => {
  const manifest = read(android, 'AndroidManifest.xml');
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read(ios, 'Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('both projects open ffm:// links, and have the icon and the splash screen', () => {
  expect(findAll(read(android, 'AndroidManifest.xml'), /android:scheme="(\w+)"/g)).toContain('ffm');
  expect(plistStrings(read(ios, 'Info.plist'), 'CFBundleURLSchemes')).toContain('ffm');
  const pictures = [
    join(android, 'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp'),
    join(android, 'res/drawable-xxxhdpi/splashscreen_logo.png'),
    join(android, 'res/drawable-xxxhdpi/notification_icon.png'),
    join(ios, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    join(ios, 'Images.xcassets/SplashScreenLogo.imageset/image@3x.png'),
  ];
  expect(pictures.filter((file) => !existsSync(file))).toEqual([]);
});
