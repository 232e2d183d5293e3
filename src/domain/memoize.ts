/** Returns a function that calls `computeValue` once for each key. The cache is unbounded. */
export function memoizeByKey<Value>(computeValue: (key: string) => Value): (key: string) => Value {
	const valuesByKey = new Map<string, Value>();
	return (key) => {
		const value = valuesByKey.get(key) ?? computeValue(key);
		valuesByKey.set(key, value);
		return value;
	};
}
