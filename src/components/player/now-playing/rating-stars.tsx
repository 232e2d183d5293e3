import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/icon-button';
import { formatCount } from '@/src/domain/format';
import { MAX_RATING } from '@/src/domain/track';

const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
/** The WCAG target size, which leaves room for a short artist name beside the stars. */
const STAR_WIDTH = 44;
const STAR_ICON_SIZE = 28;

interface RatingStarsProps {
	readonly rating: number;
	readonly onChange: (rating: number) => void;
}

/** Pressing the star of the current rating sets the rating to 0. */
export function RatingStars({ rating, onChange }: RatingStarsProps): ReactElement {
	return (
		<View style={styles.row}>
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
						style={styles.star}
					/>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', marginHorizontal: (STAR_ICON_SIZE - STAR_WIDTH) / 2 },
	star: { width: STAR_WIDTH },
});
