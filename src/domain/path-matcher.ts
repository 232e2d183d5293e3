import { getGroupingKey } from './text-keys';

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

export type PathMatcher<Candidate> = (uri: string) => PathMatch<Candidate>;

/** A trie over path segments, last segment first. `children` is built on first use. */
interface SuffixNode<Candidate> {
	readonly candidates: Candidate[];
	children?: Map<string, SuffixNode<Candidate>>;
}

/**
 * Returns a function that finds the candidate with an identical URI, else the one with the longest
 * unique suffix of `normalizePath(uri)`. Segments are compared by grouping key, and a tie goes to
 * the only available candidate. Lookups stay fast when many candidates share a file name.
 */
export function createPathMatcher<Candidate extends PathCandidate>(
	candidates: readonly Candidate[],
	normalizePath: (uri: string) => string = (uri) => uri
): PathMatcher<Candidate> {
	const candidatesByUri = new Map(candidates.map((candidate) => [candidate.uri, candidate]));
	const root: SuffixNode<Candidate> = {
		candidates: [
			...candidates.filter(({ isAvailable }) => isAvailable),
			...candidates.filter(({ isAvailable }) => !isAvailable),
		].filter(({ uri }) => isAbsolutePath(uri)),
	};

	return (uri) => {
		const candidate = candidatesByUri.get(uri);
		if (candidate) return { candidate, segmentCount: Infinity };
		return findLongestSuffix(root, normalizePath(uri));
	};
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
	for (const candidate of candidates) {
		const segment = candidate.uri.split('/').at(-1 - indexFromEnd);
		if (segment === undefined) continue;
		const key = getGroupingKey(segment);
		const node = nodesByKey.get(key);
		if (node) node.candidates.push(candidate);
		else nodesByKey.set(key, { candidates: [candidate] });
	}
	return nodesByKey;
}

/** Requires available candidates to precede unavailable ones. */
function selectUniqueCandidate<Candidate extends PathCandidate>([
	first,
	second,
]: readonly Candidate[]): Candidate | null {
	if (!first) return null;
	return !second || (first.isAvailable && !second.isAvailable) ? first : null;
}
