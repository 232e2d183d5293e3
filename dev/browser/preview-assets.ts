import { Asset } from 'expo-asset';

export function getAssetUrl(assetModule: number): string {
	return Asset.fromModule(assetModule).uri;
}

export async function readAsset(assetModule: number): Promise<Uint8Array> {
	const response = await fetch(getAssetUrl(assetModule));
	return new Uint8Array(await response.arrayBuffer());
}
