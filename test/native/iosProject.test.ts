import { XMLValidator } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';

const SOURCE_DIRECTORY = 'ios/Tagbeam';

function readSource(fileName) {
  return readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');
}

/** The parser names each entry of a build phase "<file name> in <phase>". */
function getFileNames(buildPhase) {
  return buildPhase.files.map(({ comment }) => comment.split(' in ')[0]).sort();
}

const infoPlist = plist.parse(readSource('Info.plist'));
const project = xcode.project('ios/Tagbeam.xcodeproj/project.pbxproj').parseSync();

describe('Xcode project', () => {
  it.each(['Debug', 'Release'])('has the version of package.json in %s', configuration => {
    expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = readdirSync(SOURCE_DIRECTORY).filter(name => name.endsWith('.swift'));

    expect(getFileNames(project.pbxSourcesBuildPhaseObj())).toEqual(swiftFileNames);
  });

  it('bundles the images, launch screen, privacy manifest and fonts', () => {
    expect(getFileNames(project.pbxResourcesBuildPhaseObj())).toEqual([
      'Images.xcassets',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
      'fonts',
    ]);
  });

  it('takes the domain for saved passwords from a build setting', () => {
    const entitlementsPath = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');

    expect(plist.parse(readFileSync(`ios/${entitlementsPath}`, 'utf8'))).toEqual({
      'com.apple.developer.associated-domains': ['webcredentials:$(TAGBEAM_ASSOCIATED_DOMAIN)'],
    });
  });
});

describe('Info.plist', () => {
  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('registers every text font and the icon font', () => {
    const textFontPaths = readdirSync('src/assets/fonts')
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `fonts/${fileName}`);

    expect(infoPlist.UIAppFonts).toEqual([...textFontPaths, 'MaterialDesignIcons.ttf']);
  });

  it('has usage strings for the camera, the local network and photos only', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('exempts only local hosts from App Transport Security', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

it('starts the component that index.js registers', () => {
  expect(readSource('SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

it('declares no tracking in the privacy manifest', () => {
  expect(plist.parse(readSource('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});

it('has a well-formed launch screen', () => {
  expect(XMLValidator.validate(readSource('LaunchScreen.storyboard'))).toBe(true);
});
