import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Icon, type IconName } from '@/src/components/ui/icon';
import { IconButton } from '@/src/components/ui/icon-button';
import { Touchable } from '@/src/components/ui/touchable';
import { formatCount } from '@/src/domain/format';
import type { CheckState } from '@/src/domain/libraries/directory-selection';
import type { DirectoryNode, DirectoryTreeRow } from '@/src/domain/libraries/directory-tree';

const MIN_ROW_HEIGHT = 60;
const INDENT_WIDTH = 22;
/** Deeper rows are not indented further, so that their names fit a 320 dp screen. */
const MAX_INDENT_DEPTH = 4;

const NODE_ICONS: Record<DirectoryNode['kind'], IconName> = {
	internalVolume: 'cellphone',
	removableVolume: 'sd',
	directory: 'folder',
	unmounted: 'folder-alert-outline',
};

const CHECKBOX_ICONS: Record<CheckState, IconName> = {
	checked: 'checkbox-marked',
	indeterminate: 'minus-box',
	unchecked: 'checkbox-blank-outline',
};

interface DirectoryRowProps {
	readonly row: DirectoryTreeRow;
	readonly checkState: CheckState;
	readonly onToggleExpanded: (path: string) => void;
	readonly onToggleIncluded: (path: string) => void;
}

export function DirectoryRow({
	row: { node, depth, isExpanded },
	checkState,
	onToggleExpanded,
	onToggleIncluded,
}: DirectoryRowProps): ReactElement {
	const paddingLeft = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
	const iconColor = checkState === 'unchecked' ? 'onSurfaceVariant' : 'primary';
	const detail =
		node.kind === 'unmounted' ? 'Storage not connected' : formatCount(node.trackCount, 'song');

	return (
		<View style={[styles.row, { paddingLeft }]}>
			<View style={styles.expander}>
				{node.children.length > 0 && (
					<IconButton
						icon={isExpanded ? 'chevron-down' : 'chevron-right'}
						accessibilityLabel={`${isExpanded ? 'Collapse' : 'Expand'} ${node.name}`}
						onPress={() => onToggleExpanded(node.path)}
					/>
				)}
			</View>
			<Touchable
				accessibilityRole="checkbox"
				accessibilityLabel={`${node.name}, ${detail}`}
				aria-checked={checkState === 'indeterminate' ? 'mixed' : checkState === 'checked'}
				onPress={() => onToggleIncluded(node.path)}
				style={styles.checkbox}
			>
				<Icon name={NODE_ICONS[node.kind]} color={iconColor} />
				<View style={styles.text}>
					<AppText variant="titleMedium" numberOfLines={2}>
						{node.name}
					</AppText>
					<AppText color="onSurfaceVariant">{detail}</AppText>
				</View>
				<Icon name={CHECKBOX_ICONS[checkState]} color={iconColor} />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center' },
	expander: { width: TOUCH_TARGET_SIZE },
	checkbox: {
		flex: 1,
		minHeight: MIN_ROW_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		paddingVertical: SPACING.xs,
		paddingRight: SPACING.lg,
		borderRadius: RADIUS.thumbnail,
	},
	text: { flex: 1 },
});
