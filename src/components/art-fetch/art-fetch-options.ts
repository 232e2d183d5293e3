import type { SheetOption } from '@/src/components/ui/option-sheet';
import type { Settings } from '@/src/domain/settings';

export const ART_FETCH_OPTIONS: readonly SheetOption<Settings['artFetch']>[] = [
	{ value: 'off', label: 'Off', description: 'Nothing is sent' },
	{ value: 'wifi', label: 'Wi-Fi only', description: 'Uses no mobile data' },
	{ value: 'always', label: 'Always', description: 'On Wi-Fi and mobile data' },
];

export const ART_FETCH_DISCLOSURE =
	'For albums without a cover, Spindle sends the album and artist name to MusicBrainz, then downloads the picture from the Cover Art Archive.';
