const TOUCH_SLOP = 8;

/** Suppresses the click that a browser sends after a drag. On Android, a gesture cancels the press. */
export function suppressClickAfterDrag(): void {
	let start = { x: 0, y: 0 };
	window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
	window.addEventListener(
		'click',
		(event) => {
			const isPointerClick = event.detail > 0;
			const distance = Math.hypot(event.x - start.x, event.y - start.y);
			if (isPointerClick && distance > TOUCH_SLOP) event.stopPropagation();
		},
		{ capture: true }
	);
}
