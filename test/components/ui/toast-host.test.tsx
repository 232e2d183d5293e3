import { fireEventAsync, screen } from '@testing-library/react-native';

import { Button } from '@/src/components/ui/button';
import { useToast } from '@/src/hooks/use-toast';

import { renderUi } from './render-ui';

function RemoveButton({ onUndo }: { readonly onUndo: () => void }) {
	const { showToast } = useToast();
	return <Button label="Remove" onPress={() => showToast('Removed', { onUndo })} />;
}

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
