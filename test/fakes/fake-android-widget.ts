/** An element as react-native-android-widget serializes it for its native module. */
export interface WidgetNode {
	readonly type: string;
	readonly props: {
		readonly text?: string;
		readonly image?: { readonly uri: string };
		readonly backgroundColor?: string;
		readonly accessibilityLabel?: string;
		readonly clickAction?: string;
		readonly clickActionData?: object;
	};
	readonly children: readonly WidgetNode[];
}

interface WidgetDrawing {
	readonly light: WidgetNode;
	readonly dark: WidgetNode | null;
}

/** The library's native module, with one widget on the home screen. */
export const fakeAndroidWidget = {
	widgetInfo: { widgetName: 'PlayerWidget', widgetId: 7, width: 360, height: 340 },
	drawings: [] as WidgetDrawing[],
	async getWidgetInfo(widgetName: string) {
		return widgetName === this.widgetInfo.widgetName ? [this.widgetInfo] : [];
	},
	drawWidgetById(drawing: WidgetDrawing) {
		this.drawings.push(drawing);
	},
};

function flattenNodes(node: WidgetNode): WidgetNode[] {
	return [node, ...node.children.flatMap(flattenNodes)];
}

/** Lists the props of every element of the latest drawing, in tree order. */
export function listDrawnProps() {
	const drawing = fakeAndroidWidget.drawings.at(-1);
	return drawing ? flattenNodes(drawing.light).map((node) => node.props) : [];
}
