import { getGroupingKey } from './text-keys';
import { forEachYielding, type YieldControl } from './yielding-loops';

export interface PathCandidate {
	readonly uri: string;
	readonly isAvailable: boolean;
}

export interface PathMatch<Candidate> {
	/** Null when no candidate has the file name, or when several share the longest suffix. */
	readonly candidate: Candidate | null;
	/** The number of trailing segments in common: 0 for none, Infinity for an identical URI. */
	readonly segmentCount: number;
}

export interface PathMatcher<Candidate> {
	/** Add every candidate before the first `matchPath`, and available candidates first. */
	readonly addCandidate: (candidate: Candidate) => void;
	/**
	 * Finds the candidate with an identical URI, else the one with the longest unique suffix of
	 * `normalizePath(uri)`. Segments are compared by grouping key, and a tie goes to the only
	 * available candidate. Lookups stay fast when many candidates share a file name.
	 */
	readonly matchPath: (
		uri: string,
		normalizePath?: (uri: string) => string
	) => PathMatch<Candidate>;
}

/** A trie over path segments, last segment first. Below the root, `children` is built lazily. */
interface SuffixNode<Candidate> {
	readonly candidates: Candidate[];
	children?: Map<string, SuffixNode<Candidate>>;
}

export function createPathMatcher<Candidate extends PathCandidate>(): PathMatcher<Candidate> {
	const candidatesByUri = new Map<string, Candidate>();
	const root = { candidates: [], children: new Map<string, SuffixNode<Candidate>>() };

	return {
		addCandidate(candidate) {
			candidatesByUri.set(candidate.uri, candidate);
			if (isAbsolutePath(candidate.uri)) insertCandidate(root.children, candidate, 0);
		},
		matchPath(uri, normalizePath) {
			const candidate = candidatesByUri.get(uri);
			if (candidate) return { candidate, segmentCount: Infinity };
			return findLongestSuffix(root, normalizePath?.(uri) ?? uri);
		},
	};
}

/** Resolves with a matcher that holds all `candidates`. */
export async function indexCandidates<Candidate extends PathCandidate>(
	candidates: readonly Candidate[],
	yieldControl: YieldControl
): Promise<PathMatcher<Candidate>> {
	const matcher = createPathMatcher<Candidate>();
	const orderedCandidates = [
		...candidates.filter(({ isAvailable }) => isAvailable),
		...candidates.filter(({ isAvailable }) => !isAvailable),
	];
	await forEachYielding(orderedCandidates, yieldControl, matcher.addCandidate);
	return matcher;
}

/** Returns false for a relative path and for the URI of a cloud track. */
export function isAbsolutePath(uri: string): boolean {
	return uri.startsWith('/');
}

function findLongestSuffix<Candidate extends PathCandidate>(
	root: SuffixNode<Candidate>,
	path: string
): PathMatch<Candidate> {
	const segments = path.split('/').reverse();
	let node = root;
	let segmentCount = 0;
	for (const segment of segments) {
		node.children ??= groupBySegment(node.candidates, segmentCount);
		const child = node.children.get(getGroupingKey(segment));
		if (!child) break;
		const [candidate] = child.candidates;
		if (candidate && child.candidates.length === 1)
			return { candidate, segmentCount: countCommonSegments(segments, candidate.uri) };
		node = child;
		segmentCount += 1;
	}
	return {
		candidate: node === root ? null : selectUniqueCandidate(node.candidates),
		segmentCount,
	};
}

function countCommonSegments(reversedSegments: readonly string[], uri: string): number {
	const uriSegments = uri.split('/').reverse();
	const mismatchIndex = reversedSegments.findIndex((segment, index) => {
		const other = uriSegments[index];
		return (
			other === undefined ||
			(other !== segment && getGroupingKey(other) !== getGroupingKey(segment))
		);
	});
	return mismatchIndex < 0 ? reversedSegments.length : mismatchIndex;
}

function groupBySegment<Candidate extends PathCandidate>(
	candidates: readonly Candidate[],
	indexFromEnd: number
): Map<string, SuffixNode<Candidate>> {
	const nodesByKey = new Map<string, SuffixNode<Candidate>>();
	for (const candidate of candidates) insertCandidate(nodesByKey, candidate, indexFromEnd);
	return nodesByKey;
}

function insertCandidate<Candidate extends PathCandidate>(
	nodesByKey: Map<string, SuffixNode<Candidate>>,
	candidate: Candidate,
	indexFromEnd: number
): void {
	const segment = candidate.uri.split('/').at(-1 - indexFromEnd);
	if (segment === undefined) return;
	const key = getGroupingKey(segment);
	const node = nodesByKey.get(key);
	if (node) node.candidates.push(candidate);
	else nodesByKey.set(key, { candidates: [candidate] });
}

/** Requires available candidates to precede unavailable ones. */
function selectUniqueCandidate<Candidate extends PathCandidate>([
	first,
	second,
]: readonly Candidate[]): Candidate | null {
	if (!first) return null;
	return !second || (first.isAvailable && !second.isAvailable) ? first : null;
}
