import type { NamedCollection } from '@/src/domain/collection';

/** The props of an action that continues in its own dialog or sheet. */
export interface ItemFlowProps {
	readonly target: NamedCollection;
	/** Called when the user confirms the action, and not when they cancel it. */
	readonly onConfirm?: () => void;
	/** Unmounts the flow. */
	readonly onClose: () => void;
}
