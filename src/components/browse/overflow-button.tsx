import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { IconButton } from '@/src/components/ui/icon-button';

interface OverflowButtonProps {
	readonly itemName: string;
	readonly onPress: () => void;
}

/** The visible alternative to a long press on a row. */
export function OverflowButton({ itemName, onPress }: OverflowButtonProps): ReactElement {
	return (
		<IconButton
			icon="dots-vertical"
			accessibilityLabel={`More options for ${itemName}`}
			onPress={onPress}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	button: { marginRight: SPACING.xs },
});
