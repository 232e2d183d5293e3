import { useCallback, useState } from 'react';

export interface Prompt<Content, Response = void> {
	readonly content: Content;
	readonly respond: (response: Response) => void;
}

/**
 * Lets an async function wait for a dialog. Returns the open prompt, which the caller renders, and
 * a stable function that opens one and resolves with the user's response.
 */
export function usePrompt<Content, Response = void>(): [
	prompt: Prompt<Content, Response> | null,
	showPrompt: (content: Content) => Promise<Response>,
] {
	const [prompt, setPrompt] = useState<Prompt<Content, Response> | null>(null);

	const showPrompt = useCallback(async (content: Content) => {
		const response = await new Promise<Response>((respond) => setPrompt({ content, respond }));
		setPrompt(null);
		return response;
	}, []);

	return [prompt, showPrompt];
}
