import { Linking } from 'react-native';
import {
	registerWidgetTaskHandler,
	type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import type { Services } from '@/src/application/create-services';
import { BackgroundStartError } from '@/src/application/ports/audio-engine';
import { getPlayItemUrl, PLAY_URL } from '@/src/domain/links/app-link';
import { logError } from '@/src/domain/log-error';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import type { WidgetSnapshot } from '@/src/domain/widget/widget-snapshot';

import { renderPlayerWidget } from './player-widget';
import { widgetCommandSchema, type WidgetCommand } from './widget-clicks';

type WidgetTaskServices = Pick<Services, 'startup' | 'playback' | 'widget'>;

const EMPTY_SNAPSHOT: WidgetSnapshot = {
	theme: { themeId: DEFAULT_SETTINGS.themeId, isSystemModeEnabled: true, artSeedColor: null },
	track: null,
	isPlaying: false,
	rows: [],
};

/** Handles the launcher's events. The task may run in a new process, with no screen mounted. */
export function registerWidgetTask(services: WidgetTaskServices): void {
	registerWidgetTaskHandler(async (event) => {
		try {
			await handleWidgetEvent(services, event);
		} catch (error) {
			// React Native never reports a rejected headless task as finished.
			logError(`The widget task failed for widgetAction ${event.widgetAction}`, error);
		}
	});
}

async function handleWidgetEvent(
	services: WidgetTaskServices,
	event: WidgetTaskHandlerProps
): Promise<void> {
	if (event.widgetAction === 'WIDGET_DELETED') return;
	try {
		await services.startup.start();
	} catch (error) {
		// A tap on the empty state opens the app, which shows the startup error.
		event.renderWidget(renderPlayerWidget(EMPTY_SNAPSHOT, event.widgetInfo));
		throw error;
	}

	if (event.widgetAction !== 'WIDGET_CLICK') return services.widget.redrawWidgets();
	await handleCommand(services, widgetCommandSchema.parse(event.clickActionData));
	await services.widget.updateWidgets();
}

async function handleCommand(services: WidgetTaskServices, command: WidgetCommand): Promise<void> {
	try {
		await runCommand(services, command);
	} catch (error) {
		if (!(error instanceof BackgroundStartError)) throw error;
		await Linking.openURL(
			command.kind === 'playItem' ? getPlayItemUrl(command.itemId) : PLAY_URL
		);
	}
}

function runCommand({ playback }: WidgetTaskServices, command: WidgetCommand): Promise<void> {
	switch (command.kind) {
		case 'play':
			return playback.play();
		case 'pause':
			return playback.pause();
		case 'previous':
			return playback.skipToPrevious();
		case 'next':
			return playback.skipToNext();
		case 'playItem':
			return playback.playQueueItem(command.itemId);
	}
}
