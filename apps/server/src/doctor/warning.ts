/** What a probe throws where everything works for now. The doctor shows it, and still succeeds. */
export class Warning extends Error {}
