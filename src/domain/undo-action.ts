export type UndoAction = () => Promise<void>;
