import { getErrorMessage } from '@/src/domain/error-message';

import { inspectImportPlaylist } from './import-playlist';
import { inspectScan } from './scan';
import { inspectWriteTags } from './write-tags';

interface Subcommand {
	readonly name: string;
	readonly parameters: readonly string[];
	readonly createReport: (...values: string[]) => Promise<unknown>;
}

const SUBCOMMANDS: readonly Subcommand[] = [
	{ name: 'scan', parameters: ['<directory>'], createReport: inspectScan },
	{ name: 'write-tags', parameters: ['<file>', '<json>'], createReport: inspectWriteTags },
	{
		name: 'import-playlist',
		parameters: ['<directory>', '<file>'],
		createReport: inspectImportPlaylist,
	},
];

async function runSubcommand([subcommandName, ...values]: string[]): Promise<void> {
	const subcommand = SUBCOMMANDS.find(({ name }) => name === subcommandName);
	if (subcommand?.parameters.length !== values.length) throw new Error(getUsageText());
	console.log(JSON.stringify(await subcommand.createReport(...values), null, '\t'));
}

function getUsageText(): string {
	const lines = SUBCOMMANDS.map(
		({ name, parameters }) => `  npm run inspect -- ${name} ${parameters.join(' ')}`
	);
	return ['Usage:', ...lines].join('\n');
}

runSubcommand(process.argv.slice(2)).catch((error: unknown) => {
	console.error(getErrorMessage(error));
	process.exitCode = 1;
});
