import type { NamedCollection } from '@/src/domain/collection';

export interface PlaylistFlowProps {
	readonly target: NamedCollection;
	readonly onClose: () => void;
}
