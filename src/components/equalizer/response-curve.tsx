import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '@/lib/theme/use-app-theme';
import { MAX_BAND_GAIN_DB } from '@/src/domain/equalizer/eq-settings';

import { createCurvePath, getBandX, getGainY, PLOT_HEIGHT } from './band-geometry';

const TRACK_WIDTH = 6;
const CURVE_WIDTH = 2.5;
const THUMB_RADIUS = 11.5;
const THUMB_OUTLINE_WIDTH = 3;

interface ResponseCurveProps {
	readonly bandsDb: readonly number[];
}

/** Draws the tracks and thumbs of the band sliders, and the curve through them. */
export function ResponseCurve({ bandsDb }: ResponseCurveProps): ReactElement {
	const { colors } = useAppTheme();
	const gradientId = useId();
	const [width, setWidth] = useState(0);
	const curvePath = createCurvePath(bandsDb, width);
	const tracksPath = bandsDb
		.map(
			(_, bandIndex) =>
				`M${getBandX(bandIndex, width)} ${getGainY(MAX_BAND_GAIN_DB)}V${getGainY(-MAX_BAND_GAIN_DB)}`
		)
		.join('');

	return (
		<View
			aria-hidden
			onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
			style={StyleSheet.absoluteFill}
		>
			<Svg width={width} height={PLOT_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0} stopColor={colors.primary} stopOpacity={0.4} />
						<Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Path d={`${curvePath}V${PLOT_HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
				<Line
					x2={width}
					y1={getGainY(0)}
					y2={getGainY(0)}
					stroke={colors.outline}
					strokeOpacity={0.6}
					strokeDasharray="3 5"
				/>
				<Path
					d={tracksPath}
					stroke={colors.onSurface}
					strokeOpacity={0.12}
					strokeWidth={TRACK_WIDTH}
					strokeLinecap="round"
				/>
				<Path d={curvePath} fill="none" stroke={colors.primary} strokeWidth={CURVE_WIDTH} />
				{bandsDb.map((gainDb, bandIndex) => (
					<Circle
						key={bandIndex}
						cx={getBandX(bandIndex, width)}
						cy={getGainY(gainDb)}
						r={THUMB_RADIUS}
						fill={colors.primary}
						stroke={colors.surfaceContainer}
						strokeWidth={THUMB_OUTLINE_WIDTH}
					/>
				))}
			</Svg>
		</View>
	);
}
