export function isSameBytes(first: Uint8Array, second: Uint8Array): boolean {
	return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

export function concatenateBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
	const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
	let offset = 0;
	for (const part of parts) {
		bytes.set(part, offset);
		offset += part.length;
	}
	return bytes;
}

export function getCharacterCodes(text: string): number[] {
	return [...text].map((character) => character.charCodeAt(0));
}
