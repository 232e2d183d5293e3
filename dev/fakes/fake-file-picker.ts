import type { FilePicker, PickedFile } from '@/src/application/ports/file-picker';

export interface FakeFilePicker extends FilePicker {
	readonly savedFiles: { readonly fileName: string; readonly text: string }[];
	/** Sets what the pickers return. Until it is called they act as cancelled. */
	setPickedFile(bytes: Uint8Array, details?: Partial<PickedFile>): void;
}

export function createFakeFilePicker(): FakeFilePicker {
	const savedFiles: FakeFilePicker['savedFiles'] = [];
	let pickedFile: PickedFile | null = null;

	return {
		savedFiles,
		setPickedFile(bytes, details) {
			pickedFile = {
				name: 'picked-file',
				path: null,
				uri: 'content://documents/picked-file',
				mimeType: 'application/octet-stream',
				sizeBytes: bytes.length,
				readBytes: async () => bytes,
				...details,
			};
		},
		pickFile: async () => pickedFile,
		pickImage: async () => pickedFile,
		async saveTextFile(fileName, text) {
			savedFiles.push({ fileName, text });
			return fileName;
		},
	};
}
