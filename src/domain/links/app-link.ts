export type AppLink =
	| { readonly kind: 'nowPlaying' }
	| { readonly kind: 'play' }
	| { readonly kind: 'playItem'; readonly itemId: number }
	| { readonly kind: 'externalFile'; readonly uri: string };

export const NOW_PLAYING_URL = 'spindle://now-playing';
export const PLAY_URL = 'spindle://play';

/** react-native-track-player opens this URL for a tap on the media notification. */
const NOTIFICATION_URL = 'trackplayer://notification.click';
const PLAY_ITEM_URL_PATTERN = /^spindle:\/\/play\/(\d+)$/;
const EXTERNAL_FILE_URL_PATTERN = /^(content|file):\/\/./;

export function getPlayItemUrl(itemId: number): string {
	return `${PLAY_URL}/${itemId}`;
}

/** Any app can send any `url`. Returns null for an unknown one, which includes every network URL. */
export function parseAppLink(url: string): AppLink | null {
	if (url === NOW_PLAYING_URL || url === NOTIFICATION_URL) return { kind: 'nowPlaying' };
	if (url === PLAY_URL) return { kind: 'play' };
	if (EXTERNAL_FILE_URL_PATTERN.test(url)) return { kind: 'externalFile', uri: url };

	const itemMatch = PLAY_ITEM_URL_PATTERN.exec(url);
	return itemMatch && { kind: 'playItem', itemId: Number(itemMatch[1]) };
}
