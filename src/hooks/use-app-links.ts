import { useEffect } from 'react';

import type { AppLink } from '@/src/domain/links/app-link';
import { logError } from '@/src/domain/log-error';

import { useAppNavigation } from './use-app-navigation';
import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Plays what each incoming link requests, then opens Now playing. */
export function useAppLinks(): void {
	const { links } = useServices();
	const navigation = useAppNavigation();
	const { showToast } = useToast();

	useEffect(() => {
		async function handleLink(link: AppLink): Promise<void> {
			try {
				await links.playLink(link);
				navigation.navigate('NowPlaying', undefined, { pop: true });
			} catch (error) {
				logError(`Handling a link of kind ${link.kind} failed`, error);
				const isFile = link.kind === 'externalFile';
				showToast(isFile ? "Couldn't open this file" : "Couldn't start playback");
			}
		}

		return links.subscribe(handleLink);
	}, [links, navigation, showToast]);
}
