import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
	lockerCredentialSchema,
	type LockerCredential,
} from '@/src/domain/locker/locker-credential';
import {
	getLockerFailure,
	type LockerFailure,
	type LockerIdentity,
} from '@/src/domain/locker/locker-state';
import { useServices } from '@/src/hooks/use-services';

interface SignInForm extends Pick<UseFormReturn<LockerCredential>, 'control' | 'setFocus'> {
	readonly isDirty: boolean;
	readonly isConnecting: boolean;
	readonly failure: LockerFailure | null;
	readonly submitForm: () => void;
	readonly cancelSignIn: () => void;
}

/** Unmounting cancels a sign-in that is in progress. */
export function useSignInForm(identity: LockerIdentity | null): SignInForm {
	const { locker } = useServices();
	const [controller, setController] = useState<AbortController | null>(null);
	const [failure, setFailure] = useState<LockerFailure | null>(null);
	const { control, setFocus, handleSubmit, formState } = useForm<LockerCredential>({
		resolver: zodResolver(lockerCredentialSchema),
		mode: 'onTouched',
		defaultValues: { serverUrl: '', username: '', password: '', ...identity },
	});

	useEffect(() => () => controller?.abort(), [controller]);

	async function signIn(credential: LockerCredential): Promise<void> {
		const requestController = new AbortController();
		setController(requestController);
		setFailure(null);
		try {
			await locker.connect(credential, requestController.signal);
		} catch (error) {
			if (!requestController.signal.aborted) setFailure(getLockerFailure(error));
		} finally {
			setController(null);
		}
	}

	return {
		control,
		setFocus,
		isDirty: formState.isDirty,
		isConnecting: controller !== null,
		failure,
		submitForm: () => void handleSubmit(signIn)(),
		cancelSignIn: () => controller?.abort(),
	};
}
