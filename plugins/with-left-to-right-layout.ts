import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The interface is only in English, so it must not be mirrored under a right-to-left locale. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
	withAndroidManifest(config, (manifestConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
			manifestConfig.modResults
		);
		application.$['android:supportsRtl'] = 'false';
		return manifestConfig;
	});

export default withLeftToRightLayout;
