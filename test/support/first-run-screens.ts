import { screen } from '@testing-library/react-native';

import { pressByRole } from './screen-actions';

/** Ticks `directoryName` in the picker, saves, and opens the Library once the scan has ended. */
export async function scanDirectoryFromPicker(directoryName: string) {
	await pressByRole('checkbox', new RegExp(`^${directoryName},`));
	await pressByRole('button', 'Save');
	await screen.findByText('Your music is ready');
	await pressByRole('button', 'Go to Library');
}
