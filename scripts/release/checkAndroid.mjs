import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';
import { strFromU8, unzipSync } from 'fflate';

import { findLibraryFiles, generateNativeProject } from './nativeFiles.mjs';

const { parseXMLAsync } = configPlugins.XML;
const INTERNET = 'android.permission.INTERNET';
const MANIFEST_NAME = 'AndroidManifest.xml';

const projectDirectory = generateNativeProject('android');

function readSourceFile(relativePath) {
  return readFileSync(path.join(projectDirectory, 'app/src', relativePath), 'utf8');
}

/** Expo modules ship both their sources and a precompiled archive with its own manifest. */
function readLibraryManifests() {
  return [
    ...findLibraryFiles(MANIFEST_NAME).map((filePath) => readFileSync(filePath, 'utf8')),
    ...findLibraryFiles('.aar').map((filePath) =>
      strFromU8(unzipSync(readFileSync(filePath))[MANIFEST_NAME]),
    ),
  ];
}

/** Returns the permissions of `variant`, applying manifests in Gradle's order of priority. */
async function mergePermissions(variant) {
  const manifestTexts = [
    ...readLibraryManifests(),
    readSourceFile(`main/${MANIFEST_NAME}`),
    readSourceFile(`${variant}/${MANIFEST_NAME}`),
  ];
  const permissions = new Set();
  for (const manifestText of manifestTexts) {
    const { manifest } = await parseXMLAsync(manifestText);
    const elements = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tagName) => manifest[tagName] ?? [],
    );
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

const { manifest: mainManifest } = await parseXMLAsync(readSourceFile(`main/${MANIFEST_NAME}`));
const [application] = mainManifest.application;

describe('the Android project', () => {
  it('is named Holdline', () => {
    assert.match(readSourceFile('main/res/values/strings.xml'), /name="app_name">Holdline</);
  });

  it('has the application id com.holdline.app', () => {
    assert.match(readSourceFile('../build.gradle'), /applicationId 'com\.holdline\.app'/);
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await parseXMLAsync(readSourceFile('main/res/mipmap-anydpi-v26/ic_launcher.xml'));
    const layerNames = Object.keys(icon['adaptive-icon']).filter((key) => key !== '$');
    assert.deepEqual(layerNames, ['background', 'foreground', 'monochrome']);
  });

  it('has a light and a dark splash screen', () => {
    assert.match(readSourceFile('main/res/values/colors.xml'), /splashscreen_background">#eff1f5/);
    assert.match(
      readSourceFile('main/res/values-night/colors.xml'),
      /splashscreen_background">#1e1e2e/,
    );
  });

  it('does not lock the orientation', () => {
    assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
  });

  it('requests no permission in release, libraries included', async () => {
    assert.deepEqual(await mergePermissions('release'), []);
  });

  it('keeps INTERNET in debug, for Metro', async () => {
    assert.ok((await mergePermissions('debug')).includes(INTERNET));
  });

  it('disables backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('references its data extraction rules', () => {
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    it(`excludes the directory of the database from ${sectionName}`, async () => {
      const rules = await parseXMLAsync(readSourceFile('main/res/xml/data_extraction_rules.xml'));
      const [section] = rules['data-extraction-rules'][sectionName];
      assert.equal(section.exclude.find((rule) => rule.$.domain === 'file')?.$.path, '.');
    });
  }
});
