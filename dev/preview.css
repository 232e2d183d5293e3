/* A covered screen keeps its size; with no height, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}

/* A phone has no scroll bar gutter, focus outline or text selection by dragging. */
* {
	scrollbar-width: none;
	outline: none;
}

body {
	user-select: none;
}
