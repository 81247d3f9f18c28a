import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { findLibraryFiles, generateNativeProject } from './nativeFiles.mjs';

const REASON_CODE_PATTERN = /(?<=<string>)\w{4}\.\d+(?=<\/string>)/g;

const projectDirectory = generateNativeProject('ios');

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the XML of a property list without whitespace between its elements. */
function readPropertyList(fileName) {
  return readProjectFile(`Holdline/${fileName}`).replace(/>\s+</g, '><');
}

function readAssetContents(assetName) {
  return JSON.parse(readProjectFile(`Holdline/Images.xcassets/${assetName}/Contents.json`));
}

const xcodeProject = readProjectFile('Holdline.xcodeproj/project.pbxproj');
const infoPlist = readPropertyList('Info.plist');
const privacyManifest = readPropertyList('PrivacyInfo.xcprivacy');

describe('the iOS project', () => {
  it('is named Holdline', () => {
    assert.match(infoPlist, /<key>CFBundleDisplayName<\/key><string>Holdline</);
  });

  it('has the bundle identifier com.holdline.app', () => {
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "com\.holdline\.app"/);
  });

  it('has an icon', () => {
    assert.match(readAssetContents('AppIcon.appiconset').images[0].filename, /\.png$/);
  });

  it('has a light and a dark splash screen', () => {
    const { colors } = readAssetContents('SplashScreenBackground.colorset');
    const appearances = colors.map((entry) => entry.appearances?.[0].value ?? 'light');
    assert.deepEqual(appearances, ['light', 'dark']);
  });

  it('targets iPhone and iPad', () => {
    assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2"/);
  });

  it('allows portrait and landscape', () => {
    const [orientations] = infoPlist.match(/UISupportedInterfaceOrientations<.*?<\/array>/);
    assert.match(orientations, /Portrait.*LandscapeLeft.*LandscapeRight/);
  });

  it('has no usage string', () => {
    assert.deepEqual(infoPlist.match(/\w+UsageDescription/g) ?? [], []);
  });

  it('has no entitlement', () => {
    assert.doesNotMatch(readPropertyList('Holdline.entitlements'), /<key>/);
  });

  it('excludes the directory of the database from backup before JavaScript starts', () => {
    assert.match(
      readProjectFile('Holdline/AppDelegate.swift'),
      /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });
});

describe('the iOS privacy manifest', () => {
  it('is a resource of the app', () => {
    assert.match(xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
  });

  it('declares no tracking', () => {
    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key><false\/>/);
    assert.match(privacyManifest, /<key>NSPrivacyTrackingDomains<\/key><array\/>/);
  });

  it('declares no collected data', () => {
    assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key><array\/>/);
  });

  it('repeats every reason code that a library declares', () => {
    const missingCodes = findLibraryFiles('.xcprivacy')
      .flatMap((filePath) => readFileSync(filePath, 'utf8').match(REASON_CODE_PATTERN) ?? [])
      .filter((reasonCode) => !privacyManifest.includes(reasonCode));
    assert.deepEqual(missingCodes, []);
  });
});
