import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { withAlpha } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { AppText } from '@/src/components/ui/app-text';
import { Touchable } from '@/src/components/ui/touchable';
import { isLineActive, type SyncedLine } from '@/src/domain/lyrics/parse-lyrics';
import { useProgress } from '@/src/hooks/player/use-player-state';

const INSTRUMENTAL_SYMBOL = '• • •';
const INACTIVE_OPACITY = 0.56;
const HIGHLIGHT_OPACITY = 0.12;

interface SyncedLyricLineProps {
	readonly line: SyncedLine;
	readonly onPress: (line: SyncedLine) => void;
	/** Receives the line's offset in the list when playback reaches it. Must be stable. */
	readonly onActivate: (offsetY: number) => void;
}

/** Each line subscribes to the position itself, so that the list never re-renders with it. */
export function SyncedLyricLine({ line, onPress, onActivate }: SyncedLyricLineProps): ReactElement {
	const { colors, dark } = useAppTheme();
	const isActive = useProgress(({ positionMs }) => isLineActive(line, positionMs));
	const [offsetY, setOffsetY] = useState<number | null>(null);
	// In a light theme the primary color alone is too close to the dimmed lines.
	const lightHighlightStyle = { backgroundColor: withAlpha(colors.primary, HIGHLIGHT_OPACITY) };

	useEffect(() => {
		if (isActive && offsetY !== null) onActivate(offsetY);
	}, [isActive, offsetY, onActivate]);

	return (
		<View testID="lyric-line" onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}>
			<Touchable
				accessibilityLabel={line.text || 'Instrumental'}
				accessibilityHint="Goes to this line"
				aria-selected={isActive}
				onPress={() => onPress(line)}
				style={[styles.line, isActive && !dark && lightHighlightStyle]}
			>
				<AppText
					variant="emphasisLarge"
					color={isActive ? 'primary' : 'onSurface'}
					style={!isActive && styles.inactive}
				>
					{line.text || INSTRUMENTAL_SYMBOL}
				</AppText>
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { padding: SPACING.md, borderRadius: RADIUS.card },
	inactive: { opacity: INACTIVE_OPACITY },
});
