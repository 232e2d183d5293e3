import type { Page } from '@playwright/test';

declare global {
	interface Window {
		playedElements: Set<HTMLMediaElement>;
	}
}

/** The preview's audio elements are not in the document, so they are recorded as they start. */
export function recordPlayedElements() {
	const { play } = HTMLMediaElement.prototype;
	window.playedElements = new Set();
	HTMLMediaElement.prototype.play = function () {
		window.playedElements.add(this);
		return play.call(this);
	};
}

export function getAudiblePositionsSec(page: Page) {
	return page.evaluate(() =>
		[...window.playedElements]
			.filter((element) => !element.paused && element.volume > 0 && element.currentTime > 0)
			.map((element) => element.currentTime)
	);
}
