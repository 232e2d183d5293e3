import { Mutex } from 'async-mutex';

import type { ArtSource } from '@/src/application/ports/art-source';
import {
	HTTP_STATUS,
	parseImageResponse,
	parseJsonResponse,
	sendGetRequest,
	type HttpResponse,
} from '@/src/infrastructure/network/http-client';

import { findReleaseGroupId, getSearchPath, searchResponseSchema } from './musicbrainz-search';

/** https://musicbrainz.org/doc/MusicBrainz_API/Rate_Limiting */
const REQUEST_INTERVAL_MS = 1000;
const MAX_RETRY_COUNT = 3;

export interface MusicBrainzOptions {
	readonly musicBrainzUrl: string;
	readonly coverArtArchiveUrl: string;
	readonly appVersion: string;
	/** The publisher's email address or URL. */
	readonly contact: string;
	readonly requestIntervalMs?: number;
	readonly timeoutMs?: number;
}

export function createMusicBrainzArtSource({
	musicBrainzUrl,
	coverArtArchiveUrl,
	appVersion,
	contact,
	requestIntervalMs = REQUEST_INTERVAL_MS,
	timeoutMs,
}: MusicBrainzOptions): ArtSource {
	const headers = { 'User-Agent': `Spindle/${appVersion} ( ${contact} )` };
	const rateLimitMutex = new Mutex();

	async function sendRateLimitedRequest(
		url: string,
		signal?: AbortSignal
	): Promise<HttpResponse> {
		const releaseMutex = await rateLimitMutex.acquire();
		try {
			return await sendGetRequest(url, { headers, timeoutMs, signal });
		} finally {
			setTimeout(releaseMutex, requestIntervalMs);
		}
	}

	async function sendWithBackoff(
		baseUrl: string,
		path: string,
		signal?: AbortSignal
	): Promise<HttpResponse> {
		const url = `${baseUrl.replace(/\/$/, '')}${path}`;
		for (let retryCount = 0; ; retryCount += 1) {
			const response = await sendRateLimitedRequest(url, signal);
			const isThrottled = response.status === HTTP_STATUS.unavailable;
			if (!isThrottled || retryCount === MAX_RETRY_COUNT) return response;
			await new Promise((resolve) =>
				setTimeout(resolve, requestIntervalMs * 2 ** (retryCount + 1))
			);
		}
	}

	return {
		async findCover(album, signal) {
			const searchResponse = await sendWithBackoff(
				musicBrainzUrl,
				getSearchPath(album),
				signal
			);
			const releaseGroups = parseJsonResponse(searchResponse, searchResponseSchema);
			const releaseGroupId = findReleaseGroupId(releaseGroups, album);
			if (releaseGroupId === null) return null;

			const imagePath = `/release-group/${releaseGroupId}/front-500`;
			return parseImageResponse(await sendWithBackoff(coverArtArchiveUrl, imagePath, signal));
		},
	};
}
