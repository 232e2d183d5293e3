import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { FONT_FAMILY } from '@/lib/theme/typography';

import { generateAndroidProject, listLibraryManifestPaths } from './generate-android-project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
	AndroidConfig.Manifest;
const PREBUILD_TIMEOUT_MS = 300_000;

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spindle-prebuild-'));
const getSourcePath = (name: string) => path.join(projectDirectory, 'android/app/src', name);
const readSource = (name: string) => fs.readFileSync(getSourcePath(name), 'utf8');
const manifestPath = getSourcePath('main/AndroidManifest.xml');
let manifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
	generateAndroidProject(projectDirectory);
	manifest = await readAndroidManifestAsync(manifestPath);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

/** Returns the permissions that any manifest declares and the app's manifest does not remove. */
function listMergedPermissions() {
	const elements = [manifestPath, ...listLibraryManifestPaths()].flatMap(
		(xmlPath) => fs.readFileSync(xmlPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? []
	);
	const getName = (element: string) => /android:name="[\w.]*\.(\w+)"/.exec(element)?.[1];
	const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
	return [...new Set(elements.map(getName))]
		.filter((name) => !removedNames.includes(name))
		.sort();
}

describe('permissions', () => {
	it('requests only the expected permissions', () => {
		expect(listMergedPermissions()).toEqual([
			'ACCESS_NETWORK_STATE',
			'FOREGROUND_SERVICE',
			'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
			'INTERNET',
			'MODIFY_AUDIO_SETTINGS',
			'POST_NOTIFICATIONS',
			'READ_EXTERNAL_STORAGE',
			'READ_MEDIA_AUDIO',
			'WAKE_LOCK',
			'WRITE_EXTERNAL_STORAGE',
		]);
	});

	it('explains each permission in docs/privacy.md', () => {
		const privacyText = fs.readFileSync('docs/privacy.md', 'utf8');

		const documentedNames = privacyText.match(/(?<=^\| `)[A-Z_]+(?=`)/gm);

		expect(documentedNames?.sort()).toEqual(listMergedPermissions());
	});

	it('limits the legacy storage permissions to API 32', () => {
		const storagePermissions = manifest.manifest['uses-permission']?.filter(({ $ }) =>
			$['android:name'].endsWith('_EXTERNAL_STORAGE')
		);

		expect(storagePermissions).toMatchObject([
			{ $: { 'android:maxSdkVersion': '32' } },
			{ $: { 'android:maxSdkVersion': '32' } },
		]);
	});
});

describe('application', () => {
	it('disables cloud backup', () => {
		expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
	});

	it('disables right-to-left mirroring', () => {
		expect(getMainApplicationOrThrow(manifest).$['android:supportsRtl']).toBe('false');
	});

	it('allows cleartext traffic only to loopback in a release build', () => {
		const securityConfig = readSource('release/res/xml/network_security_config.xml');

		expect(readSource('release/AndroidManifest.xml')).toContain('@xml/network_security_config');
		expect(securityConfig).toContain('<base-config cleartextTrafficPermitted="false"');
		expect(securityConfig.match(/[^>]+(?=<\/domain>)/g)).toEqual([
			'localhost',
			'127.0.0.1',
			'::1',
		]);
	});

	it('embeds each font family of the theme', () => {
		const expectedFileNames = Object.values(FONT_FAMILY).map((family) => `${family}.ttf`);

		expect(fs.readdirSync(getSourcePath('main/assets/fonts'))).toEqual(expectedFileNames);
	});
});

describe('main activity', () => {
	it('accepts the launcher, app links, the music category and audio files', () => {
		const intentFilters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];

		const descriptions = intentFilters.map(({ action = [], category = [], data = [] }) =>
			[...action, ...category, ...data]
				.flatMap(({ $ }) => Object.values($))
				.join(' ')
				.replace(/android\.intent\.\w+\./g, '')
		);

		expect(descriptions.sort()).toEqual([
			'MAIN APP_MUSIC DEFAULT',
			'MAIN LAUNCHER',
			'VIEW DEFAULT BROWSABLE spindle',
			'VIEW DEFAULT content file audio/* application/ogg',
		]);
	});

	it('stores each new intent', () => {
		expect(readSource('main/java/app/spindle/player/MainActivity.kt')).toMatch(
			/override fun onNewIntent\(.*\) \{\s+setIntent\(intent\)/
		);
	});

	it('discards a redelivered URL before React Native starts', () => {
		expect(readSource('main/java/app/spindle/player/MainActivity.kt')).toMatch(
			/fun onCreate\([^}]*intent\.setData\(null\)[^}]*super\.onCreate/
		);
	});
});

describe('widget', () => {
	it('declares its provider as the only receiver, not exported', () => {
		expect(getMainApplicationOrThrow(manifest).receiver).toMatchObject([
			{
				$: { 'android:name': '.widget.PlayerWidget', 'android:exported': 'false' },
				'intent-filter': [
					{
						action: [
							{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } },
							{ $: { 'android:name': 'app.spindle.player.WIDGET_CLICK' } },
						],
					},
				],
			},
		]);
	});

	it.each([
		'android:resizeMode="horizontal|vertical"',
		'android:previewImage="@drawable/playerwidget_preview"',
		'android:updatePeriodMillis="0"',
	])('declares %s', (attribute) => {
		expect(readSource('main/res/xml/widgetprovider_playerwidget.xml')).toContain(attribute);
	});
});
