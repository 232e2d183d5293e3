import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
	TextFieldProps,
	'value' | 'onChangeText' | 'onBlur' | 'errorText' | 'ref'
> {
	readonly control: Control<Values, unknown, Output>;
	readonly name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
	control,
	name,
	...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });

	return (
		<TextField
			{...textFieldProps}
			ref={ref}
			value={value}
			errorText={fieldState.error?.message}
			onChangeText={onChange}
			onBlur={onBlur}
		/>
	);
}
