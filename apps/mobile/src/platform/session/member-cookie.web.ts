import { memberCookie } from '@spotter/domain/account/browser-session';

export function markBrowser(isMember: boolean) {
  document.cookie = memberCookie(isMember);
}
