import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createScallopPath } from '@/lib/theme/scallop-path';

interface ScallopProps {
	readonly size: number;
	readonly color: string;
	readonly lobeCount?: number;
	readonly children?: ReactNode;
}

export function Scallop({ size, color, lobeCount = 10, children }: ScallopProps): ReactElement {
	const path = useMemo(() => createScallopPath(size, lobeCount), [size, lobeCount]);

	return (
		<View style={{ width: size, height: size }}>
			<Svg width={size} height={size}>
				<Path d={path} fill={color} />
			</Svg>
			<View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	content: { alignItems: 'center', justifyContent: 'center' },
});
