import { fireEventAsync, screen } from '@testing-library/react-native';

import { TextInputDialog } from '@/src/components/ui/text-input-dialog';

import { renderUi } from './render-ui';

async function submitText(text: string, onSubmit = jest.fn()) {
	const onDismiss = jest.fn();
	await renderUi(
		<TextInputDialog
			isVisible
			title="Rename"
			label="Name"
			confirmLabel="Save"
			validate={(name) => (name === '' ? 'Enter a name' : null)}
			onSubmit={onSubmit}
			onDismiss={onDismiss}
		/>
	);
	await fireEventAsync.changeText(screen.getByLabelText('Name'), text);
	await fireEventAsync.press(screen.getByText('Save'));
	return { onSubmit, onDismiss };
}

describe('TextInputDialog', () => {
	it('submits valid text and dismisses itself', async () => {
		const { onSubmit, onDismiss } = await submitText('Night drive');

		expect(onSubmit).toHaveBeenCalledWith('Night drive');
		expect(onDismiss).toHaveBeenCalledTimes(1);
	});

	it('submits once when Enter follows the button', async () => {
		const { onSubmit } = await submitText('Night drive');

		await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');

		expect(onSubmit).toHaveBeenCalledTimes(1);
	});

	it('shows the validation error instead of submitting', async () => {
		const { onSubmit } = await submitText('');

		expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
		expect(onSubmit).not.toHaveBeenCalled();
	});

	it('stays open with the error when onSubmit rejects', async () => {
		const { onDismiss } = await submitText(
			'Night drive',
			jest.fn().mockRejectedValue(new Error('Storage is full'))
		);

		expect(await screen.findByText('Storage is full')).toBeOnTheScreen();
		expect(onDismiss).not.toHaveBeenCalled();
	});
});
