import { Fragment, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { AppText } from '@/src/components/ui/app-text';
import { Chip } from '@/src/components/ui/chip';
import { Icon } from '@/src/components/ui/icon';
import { Touchable } from '@/src/components/ui/touchable';
import { listPathsFromRoot, type FileLocation } from '@/src/domain/files/file-entry';
import { getFileName } from '@/src/domain/path';

import { getVolumeIcon } from './volume-icon';

const SEPARATOR_SIZE = 18;
/** Leaves the parent directory in view beside a long name. */
const MAX_NAME_WIDTH = 176;

interface BreadcrumbsProps {
	readonly location: FileLocation;
	readonly trailing?: ReactNode;
	/** Null returns to the list of roots. */
	readonly onNavigate: (location: FileLocation | null) => void;
}

export function Breadcrumbs({ location, trailing, onNavigate }: BreadcrumbsProps): ReactElement {
	const scrollViewRef = useRef<ScrollView>(null);
	const { volume, rootPath } = location;
	const paths = listPathsFromRoot(rootPath, location.path).filter(
		(path) => path !== volume.rootPath
	);
	const isBelowVolumeRoot = rootPath === volume.rootPath && paths.length > 0;
	const handleResize = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

	return (
		<View style={styles.bar}>
			<ScrollView
				ref={scrollViewRef}
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.content}
				onContentSizeChange={handleResize}
				onLayout={handleResize}
			>
				<Chip
					icon={getVolumeIcon(volume)}
					label={volume.name}
					accessibilityLabel={
						isBelowVolumeRoot
							? `Go to ${volume.name}`
							: `${volume.name}, show library folders`
					}
					onPress={() =>
						onNavigate(isBelowVolumeRoot ? { ...location, path: rootPath } : null)
					}
				/>
				{paths.map((path) => (
					<Fragment key={path}>
						<Icon name="chevron-right" size={SEPARATOR_SIZE} />
						{path === location.path ? (
							<AppText
								accessibilityRole="header"
								variant="labelLarge"
								numberOfLines={1}
								style={styles.currentName}
							>
								{getFileName(path)}
							</AppText>
						) : (
							<Touchable
								accessibilityLabel={`Go to ${getFileName(path)}`}
								onPress={() => onNavigate({ ...location, path })}
								style={styles.ancestor}
							>
								<AppText color="onSurfaceVariant" numberOfLines={1}>
									{getFileName(path)}
								</AppText>
							</Touchable>
						)}
					</Fragment>
				))}
			</ScrollView>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
	content: {
		alignItems: 'center',
		gap: SPACING.xxs,
		paddingLeft: SPACING.lg,
		paddingRight: SPACING.sm,
	},
	ancestor: {
		minHeight: TOUCH_TARGET_SIZE,
		minWidth: TOUCH_TARGET_SIZE,
		maxWidth: MAX_NAME_WIDTH,
		alignItems: 'center',
		justifyContent: 'center',
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.thumbnail,
	},
	currentName: { maxWidth: MAX_NAME_WIDTH, paddingHorizontal: SPACING.xs },
});
