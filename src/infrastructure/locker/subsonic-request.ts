import { NetworkError } from '@/src/domain/network-error';
import {
	HTTP_STATUS,
	parseJsonResponse,
	sendGetRequest,
	type HttpResponse,
} from '@/src/infrastructure/network/http-client';

import { envelopeSchema, type SubsonicResponse } from './subsonic-schemas';
import { createSubsonicUrl, type SubsonicLogin, type SubsonicParameters } from './subsonic-url';

/** https://opensubsonic.netlify.app/docs/responses/error/ */
export const ERROR_CODES = {
	/** A server without tokens reports a missing parameter, a newer protocol, or the mechanism. */
	tokenUnsupported: [10, 30, 41, 42],
	credentialRejected: [40, 41, 42],
	notFound: [70],
};

export interface SubsonicCaller {
	readonly login: SubsonicLogin;
	readonly signal?: AbortSignal;
}

export async function sendSubsonicRequest(
	{ login, signal }: SubsonicCaller,
	endpoint: string,
	parameters?: SubsonicParameters
): Promise<HttpResponse> {
	const response = await sendGetRequest(await createSubsonicUrl(login, endpoint, parameters), {
		signal,
	});
	if (response.status === HTTP_STATUS.unauthorized || response.status === HTTP_STATUS.forbidden) {
		throw new NetworkError('rejected', `HTTP status ${response.status}`);
	}
	return response;
}

export async function callEndpoint(
	caller: SubsonicCaller,
	endpoint: string,
	parameters?: SubsonicParameters
): Promise<SubsonicResponse> {
	const response = parseEnvelope(await sendSubsonicRequest(caller, endpoint, parameters));
	throwIfFailed(response);
	return response;
}

export function parseEnvelope(response: HttpResponse): SubsonicResponse {
	return parseJsonResponse(response, envelopeSchema);
}

export function hasErrorCode({ error }: SubsonicResponse, codes: readonly number[]): boolean {
	return error !== undefined && codes.includes(error.code);
}

/** The protocol reports its errors with HTTP status 200. */
export function throwIfFailed(response: SubsonicResponse): void {
	if (response.status === 'ok') return;
	const code = hasErrorCode(response, ERROR_CODES.credentialRejected)
		? 'rejected'
		: 'serverError';
	throw new NetworkError(code, `Subsonic error code ${response.error?.code}`);
}
