import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '@/src/domain/error-message';

import { Button } from './button';
import { Dialog, DialogActions } from './dialog';
import { TextField } from './text-field';

interface TextInputFormProps {
	readonly label: string;
	readonly initialValue?: string;
	readonly confirmLabel: string;
	/** Returns the error to show, or null when `text` is valid. */
	readonly validate?: (text: string) => string | null | undefined;
	/** The dialog is dismissed once this resolves. A rejection is shown under the field. */
	readonly onSubmit: (text: string) => unknown;
	readonly onDismiss: () => void;
}

function TextInputForm({
	label,
	initialValue = '',
	confirmLabel,
	validate,
	onSubmit,
	onDismiss,
}: TextInputFormProps): ReactElement {
	const { control, handleSubmit, setError, formState } = useForm({
		defaultValues: { text: initialValue },
	});
	const { field, fieldState } = useController({
		control,
		name: 'text',
		rules: { validate: (text) => validate?.(text) ?? true },
	});

	// A second Enter can arrive before `formState.isSubmitting` has rendered.
	const isSubmittedRef = useRef(false);

	const submitText = async ({ text }: { text: string }): Promise<void> => {
		if (isSubmittedRef.current) return;
		isSubmittedRef.current = true;
		try {
			await onSubmit(text);
			onDismiss();
		} catch (error) {
			isSubmittedRef.current = false;
			setError('text', { message: getErrorMessage(error) });
		}
	};
	const handleConfirm = (): Promise<void> => handleSubmit(submitText)();

	return (
		<>
			<TextField
				autoFocus
				selectTextOnFocus
				label={label}
				value={field.value}
				errorText={fieldState.error?.message}
				returnKeyType="done"
				surface="surfaceContainerHigh"
				onChangeText={field.onChange}
				onSubmitEditing={handleConfirm}
			/>
			<DialogActions>
				<Button variant="text" label="Cancel" onPress={onDismiss} />
				<Button
					label={confirmLabel}
					isLoading={formState.isSubmitting}
					onPress={handleConfirm}
				/>
			</DialogActions>
		</>
	);
}

interface TextInputDialogProps extends TextInputFormProps {
	readonly isVisible: boolean;
	readonly title: string;
}

export function TextInputDialog({
	isVisible,
	title,
	...formProps
}: TextInputDialogProps): ReactElement {
	return (
		<Dialog
			isVisible={isVisible}
			isScrimPressable={false}
			title={title}
			onDismiss={formProps.onDismiss}
		>
			<TextInputForm {...formProps} />
		</Dialog>
	);
}
