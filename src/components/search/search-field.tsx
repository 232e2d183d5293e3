import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
	readonly inputRef: RefObject<TextInput | null>;
	readonly text: string;
	readonly onChangeText: (text: string) => void;
}

export function SearchField({ inputRef, text, onChangeText }: SearchFieldProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Searchbar
			ref={inputRef}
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
			onIconPress={() => inputRef.current?.focus()}
			placeholderTextColor={colors.onSurfaceVariant}
			inputStyle={{ color: colors.onSurface }}
			style={styles.field}
		/>
	);
}

const styles = StyleSheet.create({
	field: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
