/* A covered screen keeps its size; with no height, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}

/*
 * This is react-native-web's class for `overflow: hidden`. A browser scrolls such a view to reveal a
 * descendant, which would leave the tab pager between two pages. A phone only clips. Text, which has
 * a `dir` attribute, needs `hidden` to shrink in a row.
 */
.r-overflow-1udh08x:not([dir]) {
	overflow: clip;
}

/* A phone has no scroll bar gutter, focus outline or text selection by dragging. */
* {
	scrollbar-width: none;
	outline: none;
}

body {
	user-select: none;
}

/* The status bar and the gesture handle appear only when safe area insets are emulated. */
html::before,
html::after {
	position: fixed;
	z-index: 1;
	overflow: hidden;
	mix-blend-mode: difference;
	pointer-events: none;
}

html::before {
	content: '9:41';
	top: 0;
	left: calc(20px + env(safe-area-inset-left));
	height: env(safe-area-inset-top);
	color: white;
	font:
		13px / env(safe-area-inset-top) GoogleSansFlex_500Medium,
		sans-serif;
}

html::after {
	content: '';
	bottom: 8px;
	left: calc(50% - 54px);
	width: 108px;
	height: min(4px, env(safe-area-inset-bottom));
	border-radius: 2px;
	background: white;
}
