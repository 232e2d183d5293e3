const RADIX = 36;
const RANDOM_DIGIT_COUNT = 4;

const processSuffix = Math.floor(Math.random() * RADIX ** RANDOM_DIGIT_COUNT)
	.toString(RADIX)
	.padStart(RANDOM_DIGIT_COUNT, '0');
let sequenceNumber = 0;

/** Returns a row id that is unique on this device. It is a third of a UUID's size in indexes. */
export function createId(): string {
	sequenceNumber += 1;
	return `${Date.now().toString(RADIX)}${processSuffix}${sequenceNumber.toString(RADIX)}`;
}
