import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADIUS } from '@/lib/theme/shapes';

import { Scallop } from './scallop';

const GROOVE_RADII = [28, 33, 38, 43];
const REFLECTION_PATH =
	'M50 50L69.1 3.8A50 50 0 0 1 96.2 30.9ZM50 50L30.9 96.2A50 50 0 0 1 3.8 69.1Z';
const LABEL_SIZE_RATIO = 0.44;
const HOLE_SIZE_RATIO = 0.08;

interface RecordDiscProps {
	readonly size: number;
	readonly color: string;
	readonly labelColor: string;
}

/** The brand mark: a record with a scalloped label. */
export function RecordDisc({ size, color, labelColor }: RecordDiscProps): ReactElement {
	const holeSize = size * HOLE_SIZE_RATIO;

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Circle cx={50} cy={50} r={50} fill={color} />
				<Path d={REFLECTION_PATH} fill={labelColor} fillOpacity={0.14} />
				{GROOVE_RADII.map((radius) => (
					<Circle
						key={radius}
						cx={50}
						cy={50}
						r={radius}
						fill="none"
						stroke={labelColor}
						strokeOpacity={0.22}
						strokeWidth={0.6}
					/>
				))}
			</Svg>
			<View style={[StyleSheet.absoluteFill, styles.label]}>
				<Scallop size={size * LABEL_SIZE_RATIO} color={labelColor} lobeCount={9}>
					<View
						style={[
							styles.hole,
							{ width: holeSize, height: holeSize, backgroundColor: color },
						]}
					/>
				</Scallop>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	label: { alignItems: 'center', justifyContent: 'center' },
	hole: { borderRadius: RADIUS.full },
});
