/** Something that the operator can mend. The CLI prints the message alone, with no stack. */
export class UserError extends Error {}
