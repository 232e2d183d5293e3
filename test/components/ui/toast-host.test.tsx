import { fireEventAsync, screen } from '@testing-library/react-native';

import { Button } from '@/src/components/ui/button';
import { useToast, useToastOffset, useToastState } from '@/src/hooks/use-toast';

import { renderUi } from './render-ui';

function RemoveButton({ onUndo }: { readonly onUndo: () => void }) {
	const { showToast } = useToast();
	return <Button label="Remove" onPress={() => showToast('Removed', { onUndo })} />;
}

function StackedBars() {
	useToastOffset(80);
	useToastOffset(72);
	return null;
}

describe('useToastOffset', () => {
	it('adds the heights of stacked bars', async () => {
		await renderUi(<StackedBars />);

		expect(useToastState.getState().bottomOffset).toBe(152);
	});

	it('subtracts the height of an unmounted bar', async () => {
		await renderUi(<StackedBars />);

		await screen.unmountAsync();

		expect(useToastState.getState().bottomOffset).toBe(0);
	});
});

describe('ToastHost', () => {
	it('runs onUndo and hides the toast on Undo', async () => {
		const onUndo = jest.fn();
		await renderUi(<RemoveButton onUndo={onUndo} />);
		await fireEventAsync.press(screen.getByText('Remove'));

		await fireEventAsync.press(screen.getByText('Undo'));

		expect(onUndo).toHaveBeenCalledTimes(1);
		expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
	});
});
