import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING } from '@/lib/theme/layout';
import { SPACING } from '@/lib/theme/spacing';
import { useWindowClass } from '@/src/hooks/use-window-class';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { ScreenHero, type ScreenHeroProps } from './screen-hero';

interface EmptyStateProps extends Omit<ScreenHeroProps, 'children'> {
	/** The technical cause of an error, in small print below the actions. */
	readonly errorDetail?: string;
	readonly action?: ButtonAction;
	readonly secondaryAction?: ButtonAction;
}

export function EmptyState({
	errorDetail,
	action,
	secondaryAction,
	...heroProps
}: EmptyStateProps): ReactElement {
	const { isCompactHeight } = useWindowClass();
	const paddingBottom = useSafeAreaInsets().bottom + LIST_BOTTOM_PADDING;

	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom }]}
		>
			<ScreenHero {...heroProps}>
				<View style={[styles.actions, isCompactHeight && styles.actionRow]}>
					{action && <Button {...action} />}
					{secondaryAction && <Button {...secondaryAction} variant="text" />}
				</View>
				{Boolean(errorDetail) && (
					<AppText selectable variant="bodySmall" color="onSurfaceVariant" isCentered>
						{errorDetail}
					</AppText>
				)}
			</ScreenHero>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm },
	actions: { justifyContent: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
	actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
