import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/lib/theme/spacing';
import type { SyncedLine } from '@/src/domain/lyrics/parse-lyrics';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useProgress } from '@/src/hooks/player/use-player-state';

import { SyncedLyricLine } from './synced-lyric-line';

/** The active line's distance from the top, as a fraction of the viewport height. */
const ACTIVE_LINE_POSITION = 0.35;
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

interface SyncedLyricsProps {
	readonly lines: readonly SyncedLine[];
}

export function SyncedLyrics({ lines }: SyncedLyricsProps): ReactElement {
	const { seekTo } = usePlayerControls();
	const isMotionReduced = useReducedMotion();
	const isBeforeFirstLine = useProgress(
		({ positionMs }) => positionMs < (lines[0]?.startMs ?? 0)
	);
	const scrollViewRef = useRef<ScrollView>(null);
	const autoScrollResumeAtRef = useRef(0);
	const [viewportHeight, setViewportHeight] = useState(0);

	const scrollToLine = useCallback(
		(offsetY: number) => {
			if (Date.now() < autoScrollResumeAtRef.current) return;
			const y = Math.max(0, offsetY - viewportHeight * ACTIVE_LINE_POSITION);
			scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
		},
		[viewportHeight, isMotionReduced]
	);

	const suspendAutoScroll = useCallback((durationMs: number) => {
		autoScrollResumeAtRef.current = Date.now() + durationMs;
	}, []);

	useEffect(() => {
		if (isBeforeFirstLine) scrollToLine(0);
	}, [isBeforeFirstLine, scrollToLine]);

	const handleLinePress = (line: SyncedLine): void => {
		autoScrollResumeAtRef.current = 0;
		void seekTo(line.startMs);
	};

	return (
		<ScrollView
			ref={scrollViewRef}
			fadingEdgeLength={SPACING.xxl}
			showsVerticalScrollIndicator={false}
			onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
			onScrollBeginDrag={() => suspendAutoScroll(Infinity)}
			onScrollEndDrag={() => suspendAutoScroll(MANUAL_SCROLL_TIMEOUT_MS)}
			contentContainerStyle={[
				styles.content,
				{ paddingBottom: viewportHeight * ACTIVE_LINE_POSITION },
			]}
		>
			{lines.map((line, index) => (
				<SyncedLyricLine
					key={index}
					line={line}
					onPress={handleLinePress}
					onActivate={scrollToLine}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xl },
});
