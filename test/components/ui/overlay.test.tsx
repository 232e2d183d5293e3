import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { Dialog } from '@/src/components/ui/dialog';
import { Sheet } from '@/src/components/ui/sheet';
import { pressSystemBack } from '@/test/support/screen-actions';

import { renderUi } from './render-ui';

function DialogButton({ onDismiss }: { readonly onDismiss?: () => void }) {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<>
			<Text onPress={() => setIsVisible(true)}>Sheet content</Text>
			<Dialog isVisible={isVisible} title="Dialog content" onDismiss={onDismiss} />
		</>
	);
}

async function renderDialogOverSheet(onDialogDismiss?: () => void) {
	const onSheetDismiss = jest.fn();
	await renderUi(
		<>
			<Text>Screen content</Text>
			<Sheet isVisible onDismiss={onSheetDismiss}>
				<DialogButton onDismiss={onDialogDismiss} />
			</Sheet>
		</>
	);
	await fireEventAsync.press(screen.getByText('Sheet content'));
	return onSheetDismiss;
}

describe('Overlay', () => {
	it('dismisses only the top overlay on Back', async () => {
		const onDialogDismiss = jest.fn();
		const onSheetDismiss = await renderDialogOverSheet(onDialogDismiss);

		await pressSystemBack();

		expect(onDialogDismiss).toHaveBeenCalledTimes(1);
		expect(onSheetDismiss).not.toHaveBeenCalled();
	});

	it('consumes Back when the top overlay cannot be dismissed', async () => {
		const onSheetDismiss = await renderDialogOverSheet();

		await pressSystemBack();

		expect(onSheetDismiss).not.toHaveBeenCalled();
	});

	it('hides everything below the top overlay from TalkBack', async () => {
		await renderDialogOverSheet();

		expect(screen.getByText(/content$/)).toHaveTextContent('Dialog content');
	});
});
