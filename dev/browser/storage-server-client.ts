import { StorageError } from '@/src/domain/storage';

import { previewOptions } from './preview-options';

export const STORAGE_SERVER_URL = `http://127.0.0.1:${previewOptions.storagePort}`;

interface CallResponse<Result> {
	readonly result: Result;
	readonly error?: {
		readonly message: string;
		readonly storageFailure: Pick<StorageError, 'code' | 'path'> | null;
	};
}

export async function callStorageServer<Result>(
	methodName: string,
	parameters: readonly unknown[] = [],
	bytes?: Uint8Array
): Promise<Result> {
	const query = new URLSearchParams({ parameters: JSON.stringify(parameters) });
	const response = await fetch(`${STORAGE_SERVER_URL}/call/${methodName}?${query}`, {
		method: 'POST',
		body: bytes?.slice(),
	});
	if (response.headers.get('content-type') === 'application/octet-stream') {
		return new Uint8Array(await response.arrayBuffer()) as Result;
	}

	const { result, error }: CallResponse<Result> = await response.json();
	if (error?.storageFailure)
		throw new StorageError(error.storageFailure.code, error.storageFailure.path);
	if (error) throw new Error(error.message);
	return result;
}
