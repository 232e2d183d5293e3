import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/src/components/ui/text-field';
import { TAG_FIELD_LABELS, type TagField } from '@/src/domain/tags/tag-fields';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import type { TagFormValues } from '@/src/domain/tags/tag-form';

export interface TagInputProps extends Omit<TextFieldProps, 'label'> {
	readonly control: Control<TagFormValues, unknown, TagEdits>;
	readonly name: TagField;
	readonly isMixed: boolean;
}

export function TagInput({ control, name, isMixed, ...inputProps }: TagInputProps): ReactElement {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name });
	const label = TAG_FIELD_LABELS[name];

	return (
		<TextField
			{...inputProps}
			{...(isMixed && getMixedFieldProps(label, value, onChange))}
			ref={ref}
			label={label}
			value={value ?? ''}
			errorText={error?.message}
			onChangeText={onChange}
			onBlur={onBlur}
		/>
	);
}

function getMixedFieldProps(
	label: string,
	value: string | null,
	setValue: (value: string | null) => void
): Pick<TextFieldProps, 'helperText' | 'trailingAction'> {
	if (value?.trim() === '') {
		return {
			helperText: 'Mixed values',
			trailingAction: {
				icon: 'eraser',
				accessibilityLabel: `Clear ${label} in all songs`,
				onPress: () => setValue(null),
			},
		};
	}
	return {
		helperText: value === null ? 'Will be cleared' : 'Replaces mixed values',
		trailingAction: {
			icon: 'undo',
			accessibilityLabel: `Keep each song's ${label}`,
			onPress: () => setValue(''),
		},
	};
}
