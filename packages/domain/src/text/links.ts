/** Ends before the punctuation of its sentence, and before a closing bracket that it did not open. */
const LINK = /(https?:\/\/(?:[^\s<>()"„“]|\([^\s<>()]*\))*(?:[^\s<>()"„“.,;:!?'…]|\([^\s<>()]*\)))/;

/** Text and web addresses in turn: the parts at odd indexes are addresses. */
export const splitAtLinks = (text: string) => text.split(LINK);
