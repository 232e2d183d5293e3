import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/src/components/ui/confirm-dialog';
import { Notice } from '@/src/components/ui/notice';
import { SectionHeading } from '@/src/components/ui/section-heading';
import { formatCount, formatNumber } from '@/src/domain/format';
import { useBlacklistActions } from '@/src/hooks/blacklist/use-blacklist-actions';

interface BlacklistHeaderProps {
	readonly entryCount: number;
}

export function BlacklistHeader({ entryCount }: BlacklistHeaderProps): ReactElement {
	const { restoreAllEntries } = useBlacklistActions();
	const [isConfirming, setIsConfirming] = useState(false);
	const restoreAllAction = { label: 'Restore all', onPress: () => setIsConfirming(true) };

	const handleConfirm = (): void => {
		setIsConfirming(false);
		restoreAllEntries();
	};

	return (
		<>
			<Notice
				icon="eye-off-outline"
				message="Hidden from your libraries, search and playlists. The files are untouched."
			/>
			<SectionHeading
				title={`${formatNumber(entryCount)} hidden`}
				action={entryCount > 1 ? restoreAllAction : undefined}
			/>
			<ConfirmDialog
				isVisible={isConfirming}
				title="Restore everything?"
				message={`All ${formatCount(entryCount, 'hidden item')} return to your library, and the blacklist is emptied.`}
				confirmLabel="Restore"
				onConfirm={handleConfirm}
				onDismiss={() => setIsConfirming(false)}
			/>
		</>
	);
}
