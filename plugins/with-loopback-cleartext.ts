import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_MANIFEST = `
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:networkSecurityConfig="@xml/network_security_config" />
</manifest>`;

const NETWORK_SECURITY_CONFIG = `
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>`;

async function writeXmlFile(path: string, text: string): Promise<void> {
	await XML.writeXMLAsync({ path, xml: await XML.parseXMLAsync(text) });
}

/**
 * Allows HTTP to a locker on the phone itself. It applies only to release builds, because a network
 * security config overrides the debug manifest's `usesCleartextTraffic`, which Metro needs.
 */
const withLoopbackCleartext: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const releaseDirectory = `${modConfig.modRequest.platformProjectRoot}/app/src/release`;
			await writeXmlFile(`${releaseDirectory}/AndroidManifest.xml`, RELEASE_MANIFEST);
			await writeXmlFile(
				`${releaseDirectory}/res/xml/network_security_config.xml`,
				NETWORK_SECURITY_CONFIG
			);
			return modConfig;
		},
	]);

export default withLoopbackCleartext;
