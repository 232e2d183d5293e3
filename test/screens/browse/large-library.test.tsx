import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderLibrary } from './browse-fixture';

const TRACK_COUNT = 50_000;
const ROW_HEIGHT = 68;
const VIEWPORT = { width: 390, height: 844 };

function countMountedRows() {
	return screen.getAllByTestId('track-row', { includeHiddenElements: true }).length;
}

async function scrollToIndex(index: number) {
	await fireEventAsync.scroll(screen.getByTestId('library-track-list'), {
		nativeEvent: {
			contentOffset: { x: 0, y: index * ROW_HEIGHT },
			contentSize: { ...VIEWPORT, height: TRACK_COUNT * ROW_HEIGHT },
			layoutMeasurement: VIEWPORT,
		},
	});
	await screen.findByText(`Track ${index}`);
}

it('mounts a bounded number of rows anywhere in 50,000 tracks', async () => {
	await renderLibrary(
		Array.from({ length: TRACK_COUNT }, (_, index) => ({
			title: `Track ${index}`,
			album: `Album ${index % 4000}`,
		}))
	);
	const mountedRowCounts = [countMountedRows()];

	for (const index of [25_000, 49_980, 100]) {
		await scrollToIndex(index);
		mountedRowCounts.push(countMountedRows());
	}

	expect(screen.getByText('50,000 songs')).toBeOnTheScreen();
	expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(30);
});
