import { useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import type { PickedCover } from '@/src/domain/tags/tag-selection';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

export interface CoverEdit {
	/** Undefined keeps each file's cover; null removes it. */
	readonly cover: PickedCover | null | undefined;
	readonly pickCover: () => Promise<void>;
	readonly removeCover: () => void;
	readonly resetCover: () => void;
}

/** The image stays out of the form state, which is cloned and compared on each keystroke. */
export function useCoverEdit(): CoverEdit {
	const { tags } = useServices();
	const { showToast } = useToast();
	const [cover, setCover] = useState<CoverEdit['cover']>();

	async function pickCover(): Promise<void> {
		try {
			const pickedCover = await tags.pickCover();
			if (pickedCover) setCover(pickedCover);
		} catch (error) {
			showToast(getFailureReason(error));
		}
	}

	return {
		cover,
		pickCover,
		removeCover: () => setCover(null),
		resetCover: () => setCover(undefined),
	};
}
