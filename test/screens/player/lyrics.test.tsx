import { screen } from '@testing-library/react-native';

import { renderNowPlaying } from '@/test/support/player-screens';
import { pressButton } from '@/test/support/screen-actions';

const SYNCED_LYRICS = '[00:01]One\n[00:05]Two\n[00:09]Three';

async function renderLyrics(lyrics: string | null) {
	const app = await renderNowPlaying({ seeds: [{ title: 'Alpha', lyrics }] });
	await pressButton('Lyrics');
	return app;
}

describe('Lyrics', () => {
	it('highlights the line being sung', async () => {
		const { advanceTime } = await renderLyrics(SYNCED_LYRICS);

		await advanceTime(6000);

		expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Two');
	});

	it('seeks to a pressed line', async () => {
		const { engine } = await renderLyrics(SYNCED_LYRICS);

		await pressButton('Three');

		expect(engine.state.positionMs).toBe(9000);
	});

	it('shows lyrics without timestamps as text', async () => {
		await renderLyrics('One\nTwo');

		expect(screen.getAllByText(/^(One|Two)$/)).toHaveLength(2);
	});

	it('says when the track has none', async () => {
		await renderLyrics(null);

		expect(screen.getByText('No embedded lyrics')).toBeOnTheScreen();
	});
});
