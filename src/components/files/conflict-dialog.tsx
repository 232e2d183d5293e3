import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Button } from '@/src/components/ui/button';
import { Dialog } from '@/src/components/ui/dialog';
import { Icon } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { formatFileDetails } from '@/src/domain/files/file-entry';
import type { ConflictResolution, NameConflict } from '@/src/domain/files/file-operation';
import { formatNumber } from '@/src/domain/format';
import { getFileName } from '@/src/domain/path';
import type { FileInfo } from '@/src/domain/storage';
import { useWindowClass } from '@/src/hooks/use-window-class';

interface FileVersionProps {
	readonly label: string;
	readonly file: FileInfo;
}

function FileVersion({ label, file }: FileVersionProps): ReactElement {
	return (
		<View accessible style={styles.version}>
			<AppText variant="labelLarge">{label}</AppText>
			<AppText color="onSurfaceVariant">{formatFileDetails(file)}</AppText>
		</View>
	);
}

interface ConflictDialogProps {
	readonly conflict: NameConflict;
	readonly onResolve: (resolution: ConflictResolution) => void;
}

export function ConflictDialog({ conflict, onResolve }: ConflictDialogProps): ReactElement {
	const { colors } = useAppTheme();
	const { isCompactHeight } = useWindowClass();
	const [isAppliedToAll, setIsAppliedToAll] = useState(false);
	const { source, existing, remainingCount } = conflict;
	const handleAction = (action: ConflictResolution['action']): void =>
		onResolve({ action, isAppliedToAll });

	const applyToAllCheckbox = (
		<Touchable
			accessibilityRole="checkbox"
			aria-checked={isAppliedToAll}
			onPress={() => setIsAppliedToAll(!isAppliedToAll)}
			style={[styles.checkbox, !isCompactHeight && styles.fullWidth]}
		>
			<Icon
				name={isAppliedToAll ? 'checkbox-marked' : 'checkbox-blank-outline'}
				color={isAppliedToAll ? 'primary' : 'onSurfaceVariant'}
			/>
			<AppText
				style={styles.checkboxLabel}
			>{`Apply to all (${formatNumber(remainingCount + 1)})`}</AppText>
		</Touchable>
	);

	return (
		<Dialog
			isVisible
			isScrimPressable={false}
			title="Replace this file?"
			message={`A file named “${getFileName(existing.path)}” is already there.`}
			onDismiss={() => handleAction('cancel')}
			actions={
				<>
					{remainingCount > 0 && applyToAllCheckbox}
					<Button variant="text" label="Cancel" onPress={() => handleAction('cancel')} />
					<Button variant="text" label="Skip" onPress={() => handleAction('skip')} />
					<Button
						variant="text"
						isDestructive
						label="Replace"
						onPress={() => handleAction('replace')}
					/>
				</>
			}
		>
			<View style={[styles.versions, { backgroundColor: colors.surfaceContainerLow }]}>
				<FileVersion label="Existing" file={existing} />
				<FileVersion label="New" file={source} />
			</View>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	versions: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
	version: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		columnGap: SPACING.md,
	},
	checkbox: {
		flexGrow: 1,
		minHeight: TOUCH_TARGET_SIZE,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.card,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
	},
	fullWidth: { width: '100%' },
	checkboxLabel: { flexShrink: 1 },
});
