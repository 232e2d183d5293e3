import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

const KOTLIN_FUNCTION = /\b(Async)?Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)? \{(?: (.*) ->)?/g;
const BINDING_METHOD = /^\t(?!addListener)(\w+)\(([^)]*)\): (Promise)?/gm;

/** A record has the same name in both languages. */
const TYPESCRIPT_TYPES: Record<string, string> = {
	Boolean: 'boolean',
	ByteArray: 'Uint8Array',
	Float: 'number',
	Int: 'number',
	'List<Double>': 'readonly number[]',
	'List<String>': 'readonly string[]',
	Long: 'number',
	String: 'string',
	Uri: 'string',
};

function convertKotlinTypes(declarations: string): string {
	return declarations.replace(/(?<=: )[\w<>]+/g, (type) => TYPESCRIPT_TYPES[type] ?? type);
}

function formatSignature(name = '', parameters = '', asyncMarker = ''): string {
	return `${asyncMarker && 'async '}${name}(${parameters.trim().replace(/\s+/g, ' ')})`;
}

function findCaptures(source: string, pattern: RegExp): string[] {
	return [...source.matchAll(pattern)].map(([, capture = '']) => capture).sort();
}

function readKotlinSources(directory: string): string {
	return readdirSync(directory, { recursive: true, encoding: 'utf8' })
		.filter((path) => path.endsWith('.kt'))
		.map((path) => readFileSync(`${directory}/${path}`, 'utf8'))
		.join('\n');
}

const moduleNames = readdirSync('modules').filter((name) => name.startsWith('spindle-'));

describe.each(moduleNames)('%s', (moduleName) => {
	const directory = `modules/${moduleName}`;
	const binding = readFileSync(`${directory}/${moduleName}.ts`, 'utf8');
	const kotlin = readKotlinSources(`${directory}/android/src`);

	it('registers its Kotlin class for autolinking', () => {
		const config = JSON.parse(readFileSync(`${directory}/expo-module.config.json`, 'utf8'));
		const [packageName] = findCaptures(kotlin, /^package (.+)/gm);
		const [className] = findCaptures(kotlin, /^class (\w+) : Module\(\)/gm);

		expect(config.android.modules).toEqual([`${packageName}.${className}`]);
	});

	it('requires the name that Kotlin declares', () => {
		const [name] = findCaptures(kotlin, /\bName\("(\w+)"\)/g);

		expect(binding).toContain(`requireNativeModule<${name}Module>('${name}')`);
	});

	it('declares the same functions and parameters in both languages', () => {
		const kotlinSignatures = [...kotlin.matchAll(KOTLIN_FUNCTION)].map(
			([, asyncMarker, name, parameters = '']) =>
				formatSignature(name, convertKotlinTypes(parameters), asyncMarker)
		);
		const bindingSignatures = [...binding.matchAll(BINDING_METHOD)].map(
			([, name, parameters, asyncMarker]) => formatSignature(name, parameters, asyncMarker)
		);

		expect(kotlinSignatures).not.toEqual([]);
		expect(bindingSignatures.sort()).toEqual(kotlinSignatures.sort());
	});

	it('declares the same events in both languages', () => {
		expect(findCaptures(binding, /eventName: '(\w+)'/g)).toEqual(
			findCaptures(kotlin, /const val \w+_EVENT = "(\w+)"/g)
		);
	});

	const records = [...kotlin.matchAll(/data class (\w+)\(([^]*?)\) : Record/g)];
	it.each(records.map(([, name = '', fields = '']) => ({ name, fields })))(
		'declares the same fields of $name in both languages',
		({ name, fields }) => {
			const [members = ''] = findCaptures(
				binding,
				new RegExp(`interface ${name} {([^}]*)}`, 'g')
			);

			expect(findCaptures(members, /^\treadonly (.+);/gm)).toEqual(
				findCaptures(convertKotlinTypes(fields), /@Field val (.+) =/g)
			);
		}
	);
});
