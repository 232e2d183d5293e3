import {
	getCloudAccount,
	updateCloudAccount,
} from '@/src/database/locker/cloud-account-repository';
import {
	getAvailableUris,
	hideOtherAccountTracks,
	hideTracksUntilNextSync,
} from '@/src/database/locker/locker-track-repository';
import { runBatchedTransactions } from '@/src/database/run-batched-transactions';
import type { LockerSession } from '@/src/domain/locker/locker-credential';
import {
	DISCONNECTED_ACCOUNT,
	type CloudAccount,
	type LockerIdentity,
} from '@/src/domain/locker/locker-state';
import { logError } from '@/src/domain/log-error';

import type { LockerContext } from './locker-context';

/** Cloud tracks are visible only while `status` is `connected`. */
export async function saveAccount(
	context: LockerContext,
	update: Partial<CloudAccount>
): Promise<void> {
	const { sql, store, changes } = context;
	const previousAccount = store.getState();
	const account = { ...previousAccount, ...update };
	// The status is committed first, so that `restoreAccount` resumes hiding after a process exit.
	await sql.runTransaction((transaction) => updateCloudAccount(transaction, account));
	if (account.status !== 'connected') await hideCloudTracks(context);
	store.setState(update);
	if (account.status !== previousAccount.status) await changes.publish('trackVisibility');
}

async function hideCloudTracks({ sql, changes }: LockerContext): Promise<void> {
	try {
		await runBatchedTransactions(sql, await getAvailableUris(sql), hideTracksUntilNextSync);
	} catch (error) {
		// The earlier batches stay committed.
		await changes.publish('trackVisibility');
		throw error;
	}
}

/** Loads the stored account into the store, and resolves with its session. */
export async function restoreAccount(context: LockerContext): Promise<LockerSession | null> {
	const account = await getCloudAccount(context.sql);
	if (account.status !== 'connected') {
		await hideCloudTracks(context).catch((error: unknown) =>
			logError(`Hiding cloud tracks failed for status ${account.status}`, error)
		);
	}
	if (account.status === 'disconnected') return null;

	// A Keystore failure must not keep the app from starting.
	const session = await context.credentialStore.loadSession().catch((error: unknown) => {
		logError('Reading the locker credential failed', error);
		return null;
	});
	context.store.setState({ ...account, identity: session && getIdentity(session) });
	if (!session) {
		// A lost credential is reported as a failure for one launch.
		await saveAccount(context, {
			status: account.status === 'connected' ? 'failed' : 'disconnected',
		});
	}
	return session;
}

export async function activateAccount(
	context: LockerContext,
	session: LockerSession
): Promise<void> {
	await saveAccount(context, DISCONNECTED_ACCOUNT);
	await context.sql.runTransaction((transaction) =>
		hideOtherAccountTracks(transaction, session.accountId)
	);
	await context.credentialStore.saveSession(session);
	context.store.setState({ identity: getIdentity(session), syncFailure: null });
	await saveAccount(context, { status: 'connected' });
}

export async function deactivateAccount(context: LockerContext): Promise<void> {
	await context.credentialStore.deleteSession();
	await saveAccount(context, DISCONNECTED_ACCOUNT);
	context.store.setState({ identity: null, syncFailure: null });
}

function getIdentity({ serverUrl, username }: LockerSession): LockerIdentity {
	return { serverUrl, username };
}
