import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppNavigation } from '@/src/hooks/use-app-navigation';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
	readonly text: string;
	readonly onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
	const navigation = useAppNavigation();

	useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

	return (
		<Searchbar
			accessibilityLabel="Search your music"
			clearAccessibilityLabel="Clear search"
			placeholder="Songs, albums, artists"
			autoCapitalize="none"
			autoCorrect={false}
			disableFullscreenUI
			maxLength={MAX_QUERY_LENGTH}
			maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
			value={text}
			onChangeText={onChangeText}
			style={styles.field}
		/>
	);
}

const styles = StyleSheet.create({
	field: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
