import {execFileSync} from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';

const app = path.resolve(__dirname, '../..');
let project: string;
const read = (file: string) => readFileSync(path.join(project, file), 'utf8');

// Generates both native projects in a copy, from the template that ships with Expo. No SDK is involved.
beforeAll(() => {
  mkdirSync(path.join(app, '.expo'), {recursive: true});
  project = mkdtempSync(path.join(app, '.expo', 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(path.join(app, name), path.join(project, name), {recursive: true});
  }
  const template = path.join(
    path.dirname(require.resolve('expo/package.json')),
    'template.tgz',
  );
  execFileSync(
    process.execPath,
    [
      path.join(app, 'scripts/expo.mjs'),
      'prebuild',
      '--no-install',
      '--template',
      template,
    ],
    {
      cwd: project,
      env: {...process.env, CI: '1', EXPO_NO_GIT_STATUS: '1'},
      stdio: 'pipe',
    },
  );
}, 180_000);

afterAll(() => rmSync(project, {recursive: true, force: true}));

test('Android asks only for what the app uses, and answers to its link scheme', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const tags = manifest.match(/<uses-permission [^>]*>/g);
  const names = (removed: boolean) =>
    tags
      .filter(tag => tag.includes('tools:node="remove"') === removed)
      .map(tag => /permission\.(\w+)/.exec(tag)[1])
      .sort();
  expect(names(false)).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
  ]);
  expect(names(true)).toContain('RECORD_AUDIO');
  expect(manifest).toContain('android:scheme="coffeeshopowner"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read('android/app/src/main/res/values/colors.xml')).toMatch(
    /splashscreen_background">#340E5C/i,
  );
});

test('iOS explains each permission in our words, and asks for no other', () => {
  const plist = read('ios/CoffeeShopOwner/Info.plist');
  const reasons = Object.fromEntries(
    [
      ...plist.matchAll(
        /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
      ),
    ].map(([, key, reason]) => [key, reason]),
  );
  expect(reasons).toEqual({
    Camera: expect.stringContaining('receipts'),
    PhotoLibrary: expect.stringContaining('receipts'),
    LocalNetwork: expect.stringContaining('server'),
  });
  expect(plist).toContain('<string>coffeeshopowner</string>');
  expect(plist).toContain('com.expo.modules.backgroundtask.processing');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(
    existsSync(
      path.join(
        project,
        'ios/CoffeeShopOwner/Images.xcassets/SplashScreenLogo.imageset/image.png',
      ),
    ),
  ).toBe(true);
});
