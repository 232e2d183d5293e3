import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import type { ButtonAction } from '@/src/components/ui/button';
import { SectionHeading } from '@/src/components/ui/section-heading';

export const ALBUM_CARD_WIDTH = 148;

interface CarouselProps {
	readonly title: string;
	readonly action?: ButtonAction;
	readonly children: readonly ReactElement[];
}

/** A titled row of cards that scrolls horizontally. Renders nothing without cards. */
export function Carousel({ title, action, children }: CarouselProps): ReactElement | null {
	if (children.length === 0) return null;

	return (
		<>
			<SectionHeading title={title} action={action} />
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.cards}
			>
				{children}
			</ScrollView>
		</>
	);
}

const styles = StyleSheet.create({
	cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
