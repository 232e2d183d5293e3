import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from './sheet';
import { SheetAction } from './sheet-action';

export interface SheetOption<Value> {
	readonly value: Value;
	readonly label: string;
	readonly description?: string;
}

interface OptionSheetProps<Value> {
	readonly isVisible: boolean;
	readonly onDismiss: () => void;
	readonly title: string;
	readonly options: readonly SheetOption<Value>[];
	readonly value: Value | null | undefined;
	readonly onSelect: (value: Value) => void;
	/** Rendered below the options. */
	readonly children?: ReactNode;
}

/** A single-choice sheet that dismisses itself after a choice. */
export function OptionSheet<Value>({
	options,
	value,
	onSelect,
	children,
	...sheetProps
}: OptionSheetProps<Value>): ReactElement {
	const handleSelect = (selectedValue: Value): void => {
		sheetProps.onDismiss();
		onSelect(selectedValue);
	};

	return (
		<Sheet {...sheetProps}>
			<View accessibilityRole="radiogroup">
				{options.map((option, index) => {
					const isSelected = option.value === value;
					return (
						<SheetAction
							key={index}
							accessibilityRole="radio"
							aria-checked={isSelected}
							icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
							iconColor={isSelected ? 'primary' : 'onSurfaceVariant'}
							label={option.label}
							description={option.description}
							onPress={() => handleSelect(option.value)}
						/>
					);
				})}
			</View>
			{children}
		</Sheet>
	);
}
