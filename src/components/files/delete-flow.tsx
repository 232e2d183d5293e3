import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { ItemFlowProps } from '@/src/components/item-actions/item-flow-props';
import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { MessageDialog } from '@/src/components/ui/message-dialog';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { getFailureReason } from '@/src/domain/files/failure-reason';
import type { DeletePlan } from '@/src/domain/files/file-operation';
import type { DeleteConfirmation } from '@/src/domain/files/operation-messages';
import { getParentPath } from '@/src/domain/path';
import { useFileOperation } from '@/src/hooks/files/use-file-operation';
import { useWriteAccess } from '@/src/hooks/files/use-write-access';

import { FileOperationDialog } from './file-operation-dialog';
import { WriteAccessDialog } from './write-access-dialog';

interface DeleteFlowProps<Plan extends DeletePlan> extends Omit<ItemFlowProps, 'target'> {
	readonly planQuery: UseQueryResult<Plan>;
	readonly formatConfirmation: (plan: Plan) => DeleteConfirmation;
}

/** Counts what will be deleted, asks for confirmation, deletes it and reports the outcome. */
export function DeleteFlow<Plan extends DeletePlan>({
	planQuery,
	formatConfirmation,
	onConfirm,
	onClose,
}: DeleteFlowProps<Plan>): ReactElement {
	const [isConfirmed, setIsConfirmed] = useState(false);
	const { prompt, ensureWriteAccess } = useWriteAccess();
	const { state, deleteFiles } = useFileOperation();

	async function handleConfirm(plan: Plan): Promise<void> {
		setIsConfirmed(true);
		if (await ensureWriteAccess(plan.filePaths.map(getParentPath))) {
			onConfirm?.();
			await deleteFiles(plan);
		}
		onClose();
	}

	if (prompt) return <WriteAccessDialog prompt={prompt} />;
	if (isConfirmed) return <FileOperationDialog state={state} />;
	if (planQuery.isPending)
		return <ProgressDialog isVisible title="Counting files" onCancel={onClose} />;
	if (planQuery.isError)
		return (
			<MessageDialog
				onDismiss={onClose}
				title="Couldn't delete"
				message={getFailureReason(planQuery.error)}
			/>
		);

	const plan = planQuery.data;
	const isPlanEmpty = plan.filePaths.length + plan.directoryPaths.length === 0;
	if (isPlanEmpty) return <MessageDialog onDismiss={onClose} {...formatConfirmation(plan)} />;

	return (
		<ConfirmDialog
			{...formatConfirmation(plan)}
			isVisible
			isDestructive
			confirmLabel="Delete"
			onConfirm={() => void handleConfirm(plan)}
			onDismiss={onClose}
		/>
	);
}
