import type { ReactElement } from 'react';

import { SettingsRow, type SettingsRowProps } from './settings-row';
import { SwitchIndicator } from './switch';

interface SettingsSwitchRowProps extends Pick<
	SettingsRowProps,
	'icon' | 'title' | 'subtitle' | 'isDisabled'
> {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
}

export function SettingsSwitchRow({
	isOn,
	onChange,
	...rowProps
}: SettingsSwitchRowProps): ReactElement {
	return (
		<SettingsRow
			{...rowProps}
			accessibilityRole="switch"
			accessibilityLabel={rowProps.title}
			accessibilityHint={rowProps.subtitle ?? undefined}
			aria-checked={isOn}
			trailing={<SwitchIndicator isOn={isOn} />}
			onPress={() => onChange(!isOn)}
		/>
	);
}
