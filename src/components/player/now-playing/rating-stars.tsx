import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/theme/layout';
import { IconButton } from '@/src/components/ui/icon-button';
import { formatCount } from '@/src/domain/format';
import { MAX_RATING } from '@/src/domain/track';

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const INLINE_STAR_WIDTH = 32;
const STAR_ICON_SIZE = 26;

interface RatingStarsProps {
	readonly rating: number;
	/** Narrows the stars to fit beside text. */
	readonly isInline: boolean;
	readonly onChange: (rating: number) => void;
}

/** Pressing the star of the current rating sets the rating to 0. */
export function RatingStars({ rating, isInline, onChange }: RatingStarsProps): ReactElement {
	return (
		<View style={isInline ? styles.inlineRow : styles.row}>
			{STAR_COUNTS.map((starCount) => {
				const isFilled = starCount <= rating;
				const isCurrent = starCount === rating;
				const stars = formatCount(starCount, 'star');
				return (
					<IconButton
						key={starCount}
						icon={isFilled ? 'star' : 'star-outline'}
						iconSize={STAR_ICON_SIZE}
						color={isFilled ? 'primary' : 'outline'}
						accessibilityLabel={
							isCurrent ? `Clear rating of ${stars}` : `Rate ${stars}`
						}
						isSelected={isCurrent}
						onPress={() => onChange(isCurrent ? 0 : starCount)}
						style={isInline && styles.inlineStar}
					/>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', marginLeft: (STAR_ICON_SIZE - TOUCH_TARGET_SIZE) / 2 },
	inlineRow: { flexDirection: 'row', marginRight: (STAR_ICON_SIZE - INLINE_STAR_WIDTH) / 2 },
	inlineStar: { width: INLINE_STAR_WIDTH },
});
