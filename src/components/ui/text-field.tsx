import type { ReactElement, Ref } from 'react';
import {
	StyleSheet,
	View,
	type StyleProp,
	type TextInput as NativeTextInput,
	type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import type { ColorRole } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { BAR_MAX_FONT_SCALE } from '@/lib/theme/typography';
import { useAppTheme } from '@/lib/theme/use-app-theme';

import { AppText } from './app-text';
import type { IconName } from './icon';

export interface TextFieldProps extends Omit<
	TextInputProps,
	'label' | 'error' | 'mode' | 'right' | 'ref'
> {
	readonly label: string;
	readonly errorText?: string | null;
	readonly helperText?: string;
	readonly trailingAction?: {
		readonly icon: IconName;
		readonly accessibilityLabel: string;
		readonly onPress: () => void;
	};
	/** The color behind the field, with which the floating label masks the outline. */
	readonly surface?: ColorRole;
	readonly containerStyle?: StyleProp<ViewStyle>;
	readonly ref?: Ref<NativeTextInput>;
}

export function TextField({
	label,
	errorText,
	helperText,
	trailingAction,
	surface = 'background',
	containerStyle,
	style,
	...inputProps
}: TextFieldProps): ReactElement {
	const { colors } = useAppTheme();
	const hasError = Boolean(errorText);
	const supportingText = errorText || helperText;

	return (
		<View style={containerStyle}>
			<TextInput
				accessibilityLabel={label}
				accessibilityHint={supportingText}
				{...inputProps}
				// Paper clips a larger floating label.
				maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
				mode="outlined"
				label={label}
				error={hasError}
				right={
					trailingAction && (
						<TextInput.Icon {...trailingAction} forceTextInputFocus={false} />
					)
				}
				outlineStyle={styles.outline}
				style={[{ backgroundColor: colors[surface] }, style]}
			/>
			{Boolean(supportingText) && (
				<AppText
					accessibilityLiveRegion="polite"
					variant="bodySmall"
					color={hasError ? 'error' : 'onSurfaceVariant'}
					style={styles.supportingText}
				>
					{supportingText}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	outline: { borderRadius: RADIUS.field },
	supportingText: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
