export const haptics = { select() {}, tap() {}, success() {} };
