export interface LockScreenEntry {
	readonly title: string;
	readonly artist: string;
	/** The link that a tap on the entry opens. */
	readonly clickUrl: string;
}

/** Supplies third-party lock screen widgets. The system's media controls do not use it. */
export interface LockScreenPublisher {
	publishEntry(entry: LockScreenEntry): void;
	clearEntry(): void;
}
