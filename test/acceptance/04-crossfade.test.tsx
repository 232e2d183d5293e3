import { dragSlider, renderPlayerApp } from '@/test/support/player-screens';
import { pressButton } from '@/test/support/screen-actions';

async function playWithCrossfade(crossfadeSec: number, secondDurationMs: number) {
	const app = await renderPlayerApp({
		seeds: [
			{ title: 'Alpha', durationMs: 60_000 },
			{ title: 'Bravo', durationMs: secondDurationMs },
		],
	});
	await pressButton(/^Alpha/);
	await pressButton('Settings');
	await pressButton(/^Crossfade/);
	await dragSlider('Fade length', crossfadeSec);
	return app;
}

describe('crossfade', () => {
	it('starts the next track 5 s before the current one ends', async () => {
		const { engine, advanceTime } = await playWithCrossfade(5, 60_000);

		await advanceTime(60_000);

		expect(engine.sourceStarts[1]).toMatchObject({
			cause: 'crossfade',
			clockMs: 55_000,
			source: { metadata: { title: 'Bravo' } },
		});
	});

	it('is skipped for a track shorter than twice its length', async () => {
		const { engine, advanceTime } = await playWithCrossfade(5, 9000);

		await advanceTime(60_000);

		expect(engine.sourceStarts[1]).toMatchObject({ cause: 'gapless', clockMs: 60_000 });
	});
});
