import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { Button } from '@/src/components/ui/button';
import { DiscardGuard } from '@/src/components/ui/discard-guard';
import { FormTextField } from '@/src/components/ui/form-text-field';
import { Notice } from '@/src/components/ui/notice';
import type { LockerIdentity } from '@/src/domain/locker/locker-state';
import { useSignInForm } from '@/src/hooks/locker/use-sign-in-form';

import { FAILURE_MESSAGES } from './locker-messages';

interface SignInFormProps {
	readonly identity: LockerIdentity | null;
}

export function SignInForm({ identity }: SignInFormProps): ReactElement {
	const { control, setFocus, isDirty, isConnecting, failure, submitForm, cancelSignIn } =
		useSignInForm(identity);
	const [isPasswordVisible, setIsPasswordVisible] = useState(false);

	const fieldProps = {
		control,
		autoCapitalize: 'none',
		autoCorrect: false,
		editable: !isConnecting,
		submitBehavior: 'submit',
	} as const;

	const handleSubmit = (): void => {
		Keyboard.dismiss();
		submitForm();
	};

	return (
		<>
			<View style={styles.group}>
				<FormTextField
					{...fieldProps}
					name="serverUrl"
					label="Server address"
					helperText="HTTPS is required, so that your password stays private."
					keyboardType="url"
					returnKeyType="next"
					onSubmitEditing={() => setFocus('username')}
				/>
				<FormTextField
					{...fieldProps}
					name="username"
					label="User name"
					autoComplete="username"
					returnKeyType="next"
					onSubmitEditing={() => setFocus('password')}
				/>
				<FormTextField
					{...fieldProps}
					name="password"
					label="Password"
					autoComplete="current-password"
					secureTextEntry={!isPasswordVisible}
					returnKeyType="go"
					onSubmitEditing={handleSubmit}
					trailingAction={{
						icon: isPasswordVisible ? 'eye-off-outline' : 'eye-outline',
						accessibilityLabel: isPasswordVisible ? 'Hide password' : 'Show password',
						onPress: () => setIsPasswordVisible(!isPasswordVisible),
					}}
				/>
			</View>
			{failure && (
				<Notice isError icon="alert-circle-outline" message={FAILURE_MESSAGES[failure]} />
			)}
			<View style={styles.group}>
				<Button
					label={isConnecting ? 'Connecting…' : 'Connect'}
					isLoading={isConnecting}
					onPress={handleSubmit}
				/>
				{isConnecting && <Button label="Cancel" variant="text" onPress={cancelSignIn} />}
			</View>
			<DiscardGuard
				isEnabled={isDirty}
				title="Leave without connecting?"
				message="What you typed won't be saved."
			/>
		</>
	);
}

const styles = StyleSheet.create({
	group: { gap: SPACING.md, paddingHorizontal: SPACING.md },
});
