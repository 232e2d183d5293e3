import type { ClickActionProps } from 'react-native-android-widget';
import { z } from 'zod';

import { NOW_PLAYING_URL } from '@/src/domain/links/app-link';

/** Play and pause are separate, because a widget still shows Pause after the process is killed. */
export const widgetCommandSchema = z.discriminatedUnion('kind', [
	z.object({ kind: z.enum(['play', 'pause', 'previous', 'next']) }),
	z.object({ kind: z.literal('playItem'), itemId: z.int() }),
]);

export type WidgetCommand = z.infer<typeof widgetCommandSchema>;

// The library handles these two actions natively, without starting the widget task.
export const OPEN_APP_CLICK: ClickActionProps = { clickAction: 'OPEN_APP' };
export const OPEN_NOW_PLAYING_CLICK: ClickActionProps = {
	clickAction: 'OPEN_URI',
	clickActionData: { uri: NOW_PLAYING_URL },
};

export function createCommandClick(command: WidgetCommand): ClickActionProps {
	return { clickAction: 'RUN_COMMAND', clickActionData: command };
}
