import type { FilePicker, PickedFile } from '@/src/application/ports/file-picker';

export function createBrowserFilePicker(): FilePicker {
	return {
		pickFile: () => openFileDialog(''),
		pickImage: () => openFileDialog('image/jpeg,image/png'),
		async saveTextFile(fileName, text) {
			const link = document.createElement('a');
			link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
			link.download = fileName;
			link.click();
			return fileName;
		},
	};
}

async function openFileDialog(acceptedMimeTypes: string): Promise<PickedFile | null> {
	const input = document.createElement('input');
	input.type = 'file';
	input.accept = acceptedMimeTypes;
	await new Promise((resolve) => {
		input.onchange = resolve;
		input.oncancel = resolve;
		input.click();
	});

	const file = input.files?.[0];
	if (!file) return null;
	return {
		name: file.name,
		path: null,
		uri: URL.createObjectURL(file),
		mimeType: file.type,
		sizeBytes: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
	};
}
