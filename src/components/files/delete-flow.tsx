import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/ui/button';
import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { Dialog } from '@/src/components/ui/dialog';
import { ProgressDialog } from '@/src/components/ui/progress-dialog';
import { getFailureReason } from '@/src/domain/files/failure-reason';
import type { DeletePlan } from '@/src/domain/files/file-operation';
import type { DeleteConfirmation } from '@/src/domain/files/operation-messages';
import { getParentPath } from '@/src/domain/path';
import { useFileOperation } from '@/src/hooks/files/use-file-operation';
import { useWriteAccess } from '@/src/hooks/files/use-write-access';

import { FileOperationDialog } from './file-operation-dialog';
import { WriteAccessDialog } from './write-access-dialog';

interface DeleteFlowProps<Plan extends DeletePlan> {
	readonly planQuery: UseQueryResult<Plan>;
	readonly formatConfirmation: (plan: Plan) => DeleteConfirmation;
	readonly onClose: (isConfirmed: boolean) => void;
}

/** Counts what will be deleted, asks for confirmation, deletes it and reports the outcome. */
export function DeleteFlow<Plan extends DeletePlan>({
	planQuery,
	formatConfirmation,
	onClose,
}: DeleteFlowProps<Plan>): ReactElement {
	const [isConfirmed, setIsConfirmed] = useState(false);
	const { prompt, ensureWriteAccess } = useWriteAccess();
	const { state, deleteFiles } = useFileOperation();
	const handleDismiss = (): void => onClose(false);
	const noticeProps = {
		isVisible: true,
		onDismiss: handleDismiss,
		actions: <Button variant="text" label="Close" onPress={handleDismiss} />,
	};

	async function handleConfirm(plan: Plan): Promise<void> {
		setIsConfirmed(true);
		if (await ensureWriteAccess(plan.filePaths.map(getParentPath))) await deleteFiles(plan);
		onClose(true);
	}

	if (prompt) return <WriteAccessDialog prompt={prompt} />;
	if (isConfirmed) return <FileOperationDialog state={state} />;
	if (planQuery.isPending)
		return <ProgressDialog isVisible title="Counting files" onCancel={handleDismiss} />;
	if (planQuery.isError)
		return (
			<Dialog
				{...noticeProps}
				title="Couldn't delete"
				message={getFailureReason(planQuery.error)}
			/>
		);

	const plan = planQuery.data;
	const isPlanEmpty = plan.filePaths.length + plan.directoryPaths.length === 0;
	if (isPlanEmpty) return <Dialog {...noticeProps} {...formatConfirmation(plan)} />;

	return (
		<ConfirmDialog
			{...formatConfirmation(plan)}
			isVisible
			isDestructive
			confirmLabel="Delete"
			onConfirm={() => void handleConfirm(plan)}
			onDismiss={handleDismiss}
		/>
	);
}
