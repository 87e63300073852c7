import plist from 'plist';
import sharp from 'sharp';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { filesUnder, projectPath, readText } from './projectFiles';

const info = plist.parse(readText('ios/Truebow/Info.plist'));
const project = readText('ios/Truebow.xcodeproj/project.pbxproj');

test('the microphone is the only permission, and is never used in the background', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSMicrophoneUsageDescription']);
  expect(info.NSMicrophoneUsageDescription).toMatch(/No audio is saved/);
  expect(info).not.toHaveProperty('UIBackgroundModes');
});

test('the privacy manifest ships, and declares no data collected', () => {
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(
    plist.parse(readText('ios/Truebow/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('every font is copied and declared', () => {
  const fonts = filesUnder('assets/fonts');
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...fonts, 'MaterialDesignIcons.ttf']),
  );
  expect(
    fonts.filter(font => !project.includes(`${font} in Resources */,`)),
  ).toEqual([]);
});

test("the version is package.json's", () => {
  expect(new Set(project.match(/MARKETING_VERSION = .*;/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version};`]),
  );
});

test('every icon has its stated size and no alpha channel', async () => {
  const folder = 'ios/Truebow/Images.xcassets/AppIcon.appiconset';
  const { images } = JSON.parse(readText(`${folder}/Contents.json`));
  expect(images).toContainEqual(expect.objectContaining({ size: '1024x1024' }));
  for (const { filename, size, scale } of images) {
    const width = parseFloat(size) * parseFloat(scale);
    expect(
      await sharp(projectPath(`${folder}/${filename}`)).metadata(),
    ).toMatchObject({ width, height: width, hasAlpha: false });
  }
});

test('a scene starts the component that index.js registers', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ],
  });
  expect(project).toContain('SceneDelegate.swift in Sources */,');
  expect(readText('ios/Truebow/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
