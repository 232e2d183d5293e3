import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const ICON_SIZE = 16;

interface SubtitleProps {
	readonly text: string;
	readonly icon?: IconName;
}

export function Subtitle({ text, icon }: SubtitleProps): ReactElement {
	return (
		<View style={styles.row}>
			{icon && <Icon name={icon} size={ICON_SIZE} />}
			<AppText color="onSurfaceVariant" numberOfLines={1} style={styles.text}>
				{text}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
	text: { flex: 1 },
});
