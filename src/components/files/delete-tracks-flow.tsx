import type { ReactElement } from 'react';

import type { NamedCollection } from '@/src/domain/collection';
import { formatTrackDelete } from '@/src/domain/files/operation-messages';
import { useTrackDeletePlan } from '@/src/hooks/files/use-delete-plan';

import { DeleteFlow } from './delete-flow';

interface DeleteTracksFlowProps {
	readonly target: NamedCollection;
	readonly onClose: () => void;
}

export function DeleteTracksFlow({ target, onClose }: DeleteTracksFlowProps): ReactElement {
	const planQuery = useTrackDeletePlan(target.collection);
	return (
		<DeleteFlow
			planQuery={planQuery}
			formatConfirmation={formatTrackDelete}
			onClose={() => onClose()}
		/>
	);
}
