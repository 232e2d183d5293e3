/** Requires the keys of both values to be in the order of the backup schema. */
export function isSameJson(first: unknown, second: unknown): boolean {
	return first === second || JSON.stringify(first) === JSON.stringify(second);
}
