import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getPlaceholderColors } from '@/lib/theme/placeholder-colors';
import { RADIUS } from '@/lib/theme/shapes';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import type { IconName } from './icon';

const MAX_THUMBNAIL_SIZE = 64;
const ICON_SIZE_RATIO = 0.42;
const FULL_WIDTH_ICON_SIZE = 56;

export interface ArtworkFrameProps {
	/** Without it, the artwork is a square as wide as its parent. */
	readonly size?: number;
	readonly shape?: 'square' | 'circle';
	readonly radius?: number;
	readonly style?: StyleProp<ViewStyle>;
}

function getDefaultRadius({ size, shape }: ArtworkFrameProps): number {
	if (shape === 'circle') return RADIUS.full;
	return size !== undefined && size <= MAX_THUMBNAIL_SIZE ? RADIUS.thumbnail : RADIUS.card;
}

export function ArtworkFrame({
	size,
	shape,
	radius = getDefaultRadius({ size, shape }),
	style,
	children,
}: ArtworkFrameProps & { readonly children: ReactNode }): ReactElement {
	const { dark, colors } = useAppTheme();
	const backgroundColor = colors.surfaceContainerHighest;
	// Separates a black cover from the dark background.
	const borderStyle = dark && {
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: backgroundColor,
	};
	const sizeStyle = size === undefined ? styles.fullWidth : { width: size, height: size };

	return (
		<View
			aria-hidden
			style={[
				styles.frame,
				sizeStyle,
				borderStyle,
				{ borderRadius: radius, backgroundColor },
				style,
			]}
		>
			{children}
		</View>
	);
}

export interface ArtworkProps extends ArtworkFrameProps {
	readonly artPath: string | null;
	/** Determines the placeholder's colors. */
	readonly name: string;
	readonly icon?: IconName;
}

function ArtworkPlaceholder({
	name,
	size,
	shape,
	icon = shape === 'circle' ? 'account-music' : 'music-note',
}: Omit<ArtworkProps, 'artPath'>): ReactElement {
	const colors = getPlaceholderColors(name);
	const iconSize = size === undefined ? FULL_WIDTH_ICON_SIZE : Math.round(size * ICON_SIZE_RATIO);

	return (
		<LinearGradient
			testID="artwork-placeholder"
			colors={colors.gradient}
			start={[0, 0]}
			end={[1, 1]}
			style={styles.placeholder}
		>
			<MaterialCommunityIcons name={icon} size={Math.max(iconSize, 1)} color={colors.icon} />
		</LinearGradient>
	);
}

export function Artwork({ artPath, ...props }: ArtworkProps): ReactElement {
	const [failedArtPath, setFailedArtPath] = useState<string | null>(null);
	const hasImage = artPath !== null && artPath !== failedArtPath;

	return (
		<ArtworkFrame {...props}>
			{hasImage ? (
				<Image
					testID="artwork-image"
					source={{ uri: artPath }}
					recyclingKey={artPath}
					cachePolicy="memory"
					onError={() => setFailedArtPath(artPath)}
					style={styles.image}
				/>
			) : (
				<ArtworkPlaceholder {...props} />
			)}
		</ArtworkFrame>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: 'hidden', pointerEvents: 'none' },
	fullWidth: { width: '100%', aspectRatio: 1 },
	image: { flex: 1 },
	placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
