import type { ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { formatTrackDelete } from '@/src/domain/files/operation-messages';
import { useTrackDeletePlan } from '@/src/hooks/files/use-delete-plan';

import { DeleteFlow } from './delete-flow';

export function DeleteTracksFlow({ target, ...flowProps }: ItemFlowProps): ReactElement {
	const planQuery = useTrackDeletePlan(target.collection);
	return (
		<DeleteFlow {...flowProps} planQuery={planQuery} formatConfirmation={formatTrackDelete} />
	);
}
