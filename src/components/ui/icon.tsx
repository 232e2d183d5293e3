import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorRole } from '@/lib/theme/colors';
import { useAppTheme } from '@/lib/theme/use-app-theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
	readonly name: IconName;
	readonly size?: number;
	readonly color?: ColorRole;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps): ReactElement {
	const { colors } = useAppTheme();

	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
