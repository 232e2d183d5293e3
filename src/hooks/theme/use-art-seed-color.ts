import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/hooks/use-services';
import { useSetting } from '@/src/hooks/use-settings';

/** Returns null without art, with `isArtColorEnabled` off, or when the image cannot be read. */
export function useArtSeedColor(artPath: string | null): string | null {
	const { artwork } = useServices();
	const isArtColorEnabled = useSetting('isArtColorEnabled');
	const isEnabled = isArtColorEnabled && artPath !== null;
	const { data: seedColor = null } = useQuery({
		queryKey: ['artSeedColor', artPath],
		queryFn: isEnabled ? () => artwork.getSeedColor(artPath) : skipToken,
		// Prevents a frame in the user's theme between two covers.
		placeholderData: keepPreviousData,
	});

	return isEnabled ? seedColor : null;
}
