import { useAppLinks } from '@/src/hooks/use-app-links';

/** Mount it once, inside the navigation container. */
export function LinkHandler(): null {
	useAppLinks();
	return null;
}
