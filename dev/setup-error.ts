/** A problem with this machine that the developer must mend. Its message says how. */
export class SetupError extends Error {}
