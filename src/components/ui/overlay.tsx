import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { create } from 'zustand';

import { DURATION_MS } from '@/lib/theme/motion';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { useBackHandler } from '@/src/hooks/use-back-handler';

/** The open overlays, bottom first. TalkBack is confined to the last one. */
const useOverlayStack = create<{ readonly ids: readonly string[] }>(() => ({ ids: [] }));

function registerOverlay(overlayId: string): () => void {
	useOverlayStack.setState(({ ids }) => ({ ids: [...ids, overlayId] }));
	return () =>
		useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== overlayId) }));
}

interface OverlayHostProps {
	readonly children: ReactNode;
}

/** Draws overlays above `children`. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
	const isCovered = useOverlayStack(({ ids }) => ids.length > 0);

	return (
		<Portal.Host>
			<View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
				{children}
			</View>
		</Portal.Host>
	);
}

interface OverlayProps {
	/** Called on Back and on a press of the scrim. Without it both are ignored. */
	readonly onDismiss?: () => void;
	readonly isScrimPressable?: boolean;
	readonly children: ReactNode;
}

function OverlayLayer({
	onDismiss,
	isScrimPressable = true,
	children,
}: OverlayProps): ReactElement {
	const { colors } = useAppTheme();
	const overlayId = useId();
	const isCovered = useOverlayStack(({ ids }) => ids.slice(0, -1).includes(overlayId));

	useEffect(() => registerOverlay(overlayId), [overlayId]);
	useBackHandler(true, () => onDismiss?.());

	return (
		<View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
			<Animated.View
				entering={FadeIn.duration(DURATION_MS.short)}
				exiting={FadeOut.duration(DURATION_MS.short)}
				style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
			>
				{onDismiss && isScrimPressable && (
					<Pressable
						accessibilityRole="button"
						accessibilityLabel="Dismiss"
						onPress={() => onDismiss()}
						style={styles.fill}
					/>
				)}
			</Animated.View>
			{children}
		</View>
	);
}

/**
 * The modal layer of sheets and dialogs. `children` keep the caller's theme, but no other context
 * provided below `OverlayHost`.
 */
export function Overlay(props: OverlayProps): ReactElement {
	return (
		<Portal>
			<OverlayLayer {...props} />
		</Portal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	layer: { flex: 1, overflow: 'hidden' },
});
