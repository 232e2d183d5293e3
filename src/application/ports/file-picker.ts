export interface PickedFile {
	readonly name: string;
	/** The absolute path, when the file is on shared storage. */
	readonly path: string | null;
	/** A URI that an image view can display. */
	readonly uri: string;
	readonly mimeType: string;
	readonly sizeBytes: number;
	readBytes(): Promise<Uint8Array>;
}

/** The system pickers. Each method resolves with null when the user cancels. */
export interface FilePicker {
	pickFile(): Promise<PickedFile | null>;
	/** Resolves with a JPEG or PNG image. */
	pickImage(): Promise<PickedFile | null>;
	/** Writes `text` as UTF-8 to a new file where the user chooses, and returns the file's name. */
	saveTextFile(fileName: string, text: string): Promise<string | null>;
}
