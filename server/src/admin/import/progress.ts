export type ProgressLogger = (message: string) => void;
