export const INTERNAL_ROOT = '/storage/emulated/0';
export const SD_CARD_ROOT = '/storage/1A2B-3C4D';
