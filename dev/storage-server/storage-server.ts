import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type ErrorRequestHandler, type RequestHandler } from 'express';

import { getDefaultVolumes } from '@/dev/node/host-volumes';
import { createNodeFileStorage } from '@/dev/node/node-file-storage';
import { createNodeImageProcessor } from '@/dev/node/node-image-processor';
import { StorageError } from '@/src/domain/storage';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_BODY_SIZE = '300mb';

export interface StorageServer {
	readonly httpServer: Server;
	readonly port: number;
}

interface StorageServerOptions {
	readonly storageDirectory: string;
	readonly previewPort: number;
	/** 0 selects a free port. */
	readonly port: number;
}

type RemoteMethod = (...parameters: never[]) => Promise<unknown>;

/** Gives the preview, and no other origin, the Node storage and image adapters over loopback. */
export async function startStorageServer({
	storageDirectory,
	previewPort,
	port,
}: StorageServerOptions): Promise<StorageServer> {
	const app = express();
	const httpServer = app.listen(port, LOOPBACK_ADDRESS);
	await once(httpServer, 'listening');
	const boundPort = (httpServer.address() as AddressInfo).port;

	const artworkDirectory = path.join(storageDirectory, 'artwork');
	const storage = createNodeFileStorage(getDefaultVolumes(storageDirectory));
	const images = createNodeImageProcessor(
		artworkDirectory,
		`http://${LOOPBACK_ADDRESS}:${boundPort}/artwork`
	);

	/** A method's byte array arrives as the request body, and its other parameters as JSON. */
	const getRemoteMethods = (body: Uint8Array): Record<string, RemoteMethod> => ({
		getVolumes: storage.getVolumes,
		listMediaFiles: storage.listMediaFiles,
		listDirectory: storage.listDirectory,
		getFileInfo: storage.getFileInfo,
		copyFile: storage.copyFile,
		createDirectory: storage.createDirectory,
		renameEntry: storage.renameEntry,
		deleteEntry: storage.deleteEntry,
		readFile: storage.readFile,
		writeFile: (filePath: string) => storage.writeFile(filePath, body),
		computeDigest: () => images.computeDigest(body),
		saveThumbnail: (fileName: string, maxSizePx: number) =>
			images.saveThumbnail(body, fileName, maxSizePx),
		deleteThumbnail: images.deleteThumbnail,
		extractSeedColor: images.extractSeedColor,
	});

	app.use(createOriginGuard(previewPort));
	app.use('/artwork', express.static(artworkDirectory, { immutable: true, maxAge: '1y' }));
	app.get('/audio', (request, response) => {
		response.sendFile(storage.getHostPath(String(request.query.path)), { dotfiles: 'allow' });
	});
	app.post(
		'/call/:methodName',
		express.raw({ type: () => true, limit: MAX_BODY_SIZE }),
		async (request, response) => {
			const { methodName } = request.params;
			const method = getRemoteMethods(request.body ?? new Uint8Array())[methodName];
			if (!method) throw new Error(`Unknown methodName ${methodName}`);
			const result = await method(
				...(JSON.parse(String(request.query.parameters)) as never[])
			);
			response.send(result instanceof Uint8Array ? Buffer.from(result) : { result });
		}
	);
	app.use(sendError);

	return { httpServer, port: boundPort };
}

/** Image and audio elements send no Origin header, only a Referer. */
function createOriginGuard(previewPort: number): RequestHandler {
	const allowedOrigins = [LOOPBACK_ADDRESS, 'localhost'].map(
		(host) => `http://${host}:${previewPort}`
	);

	return (request, response, next) => {
		const origin = URL.parse(request.get('origin') ?? request.get('referer') ?? '')?.origin;
		if (origin === undefined || !allowedOrigins.includes(origin)) {
			response.sendStatus(403);
			return;
		}
		response.set('Access-Control-Allow-Origin', origin);
		next();
	};
}

/** Answers with status 200, because browsers log every other status as a console error. */
const sendError: ErrorRequestHandler = (error: Error, _request, response, next) => {
	if (response.headersSent) return next(error);
	const storageFailure =
		error instanceof StorageError ? { code: error.code, path: error.path } : null;
	response.json({ error: { message: error.message, storageFailure } });
};
