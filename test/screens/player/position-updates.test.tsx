import { act, screen, within } from '@testing-library/react-native';

import { setAppState } from '@/test/support/app-state';
import { renderNowPlaying, renderPlayerApp } from '@/test/support/player-screens';
import { pressButton } from '@/test/support/screen-actions';

type TestElement = typeof screen.root;

const POSITION_REGIONS = ['seek-bar', 'progress-line'];

/** Names the position-dependent region that contains `element`. */
function getRegionName(element: TestElement | null): string {
	if (element === null) return 'other';
	const { testID } = element.props;
	if (testID === 'lyric-line')
		return `lyric-line ${within(element).getByRole('button').props.accessibilityLabel}`;
	return POSITION_REGIONS.includes(testID) ? testID : getRegionName(element.parent);
}

function getHostElements(): TestElement[] {
	return screen.UNSAFE_root.findAll((element: TestElement) => typeof element.type === 'string');
}

/** A host element receives a new props object exactly when its component renders again. */
async function getRenderedRegions(update: () => Promise<void>) {
	const previousProps = new Set(getHostElements().map((element) => element.props));
	await update();
	const renderedElements = getHostElements().filter(
		(element) => !previousProps.has(element.props)
	);
	return [...new Set(renderedElements.map(getRegionName))].sort();
}

async function renderLyricsOverPlayer() {
	const app = await renderNowPlaying({
		seeds: [{ title: 'Alpha', lyrics: '[00:01]One\n[00:05]Two\n[00:09]Three' }],
	});
	await pressButton('Lyrics');
	await app.advanceTime(4000);
	await screen.findByRole('button', { name: 'One', selected: true });
	return app;
}

describe('a position update', () => {
	it('renders only the progress line in the Library', async () => {
		const { advanceTime } = await renderPlayerApp();
		await pressButton(/^Alpha/);
		await advanceTime(4000);

		expect(await getRenderedRegions(() => advanceTime(250))).toEqual(['progress-line']);
	});

	it('renders only the seek bar with its time labels in Now playing', async () => {
		const { advanceTime } = await renderNowPlaying();
		await advanceTime(4000);

		expect(await getRenderedRegions(() => advanceTime(250))).toEqual(['seek-bar']);
	});

	it('renders only the seek bar and the two lines that change in Lyrics', async () => {
		const { advanceTime } = await renderLyricsOverPlayer();

		expect(await getRenderedRegions(() => advanceTime(1000))).toEqual([
			'lyric-line One',
			'lyric-line Two',
			'seek-bar',
		]);
	});

	it('renders nothing in the background', async () => {
		const { advanceTime } = await renderNowPlaying();
		await advanceTime(4000);
		await act(async () => setAppState('background'));

		expect(await getRenderedRegions(() => advanceTime(250))).toEqual([]);
	});

	it('appears on returning to the foreground', async () => {
		const { advanceTime } = await renderNowPlaying();
		await act(async () => setAppState('background'));
		await advanceTime(4000);

		await act(async () => setAppState('active'));

		expect(screen.getByTestId('elapsed-time')).toHaveTextContent('0:04');
	});
});
