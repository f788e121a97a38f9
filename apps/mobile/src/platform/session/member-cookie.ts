/** On a phone, a link opens the app without asking the server. */
export function markBrowser(_isMember: boolean) {}
