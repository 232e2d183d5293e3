import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/** Android redelivers the launch intent to a recreated activity and to one started from Recents. */
const DISCARD_REDELIVERED_URL = {
	tag: 'spindle-discard-redelivered-url',
	anchor: /override fun onCreate\(/,
	newSrc: `    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) intent.setData(null)`,
};

/** React Native drops an intent that arrives before its context exists. */
const STORE_NEW_INTENT = {
	tag: 'spindle-store-new-intent',
	anchor: /class MainActivity/,
	newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
};

/** Makes the main activity's intent hold a URL only while that URL has not been handled. */
const withCurrentIntent: ConfigPlugin = (config) =>
	withMainActivity(config, (activityConfig) => {
		const { modResults } = activityConfig;
		for (const insertion of [DISCARD_REDELIVERED_URL, STORE_NEW_INTENT]) {
			const options = { ...insertion, src: modResults.contents, offset: 1, comment: '//' };
			modResults.contents = CodeGenerator.mergeContents(options).contents;
		}
		return activityConfig;
	});

export default withCurrentIntent;
