import { createHash } from 'node:crypto';
import { MEMBER_COOKIE, memberCookie, SESSION_KEY } from '@spotter/domain/account/browser-session';
import { LOGO } from '@spotter/domain/illustration/logo';
import { html, raw } from 'hono/html';
import { STYLE } from './style.ts';
import type { Visit } from './visit.ts';

export type Html = ReturnType<typeof html>;

export interface Preview {
  path: string;
  width?: number;
  height?: number;
}

export interface Page {
  /** Its one true address, at which the app shows the same thing to members. */
  path: string;
  title: string;
  description: string;
  picture: Preview;
  /** Too little to be worth a search engine's while, or gone within days. */
  unlisted?: boolean;
  atom?: string;
  body: Html;
}

export const SITE_NAME = 'Spotter';
const DESCRIPTION_LENGTH = 200;

/** For a member whose browser has a session but not the cookie. Without scripts the page simply stays. */
const TO_THE_APP = `if (localStorage.getItem('${SESSION_KEY}')) {
  document.cookie = '${memberCookie(true)}';
  if (document.cookie.split('; ').includes('${MEMBER_COOKIE}=1')) location.reload();
}`;

const hashOf = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

export const PAGE_POLICY = [
  "default-src 'none'",
  `script-src ${hashOf(TO_THE_APP)}`,
  `style-src ${hashOf(STYLE)}`,
  "img-src 'self'",
  "font-src 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const signInPath = (next: string, mode = 'signIn') =>
  `/sign-in?${new URLSearchParams({ mode, next })}`;

// prettier-ignore
const logo = html`<svg width="32" height="32" viewBox="0 0 96 96" aria-hidden="true">
  <rect width="96" height="96" rx="22" fill="${LOGO.ground}"/>
  <path d="${LOGO.viewfinder}" fill="none" stroke="${LOGO.frame}" stroke-width="5" stroke-linecap="round"/>
  <path d="${LOGO.aircraft}" fill="${LOGO.ink}" transform="${LOGO.climb}"/>
</svg>`;

function head({ settings, t }: Visit, { path, title, picture, unlisted, atom, ...page }: Page) {
  const url = settings.PUBLIC_URL + path;
  const description = [...page.description.replace(/\s+/g, ' ')].slice(0, DESCRIPTION_LENGTH).join('');
  const preview = {
    type: 'website',
    site_name: SITE_NAME,
    locale: t.locale.replace('-', '_'),
    ...{ title, description, url },
    image: settings.PUBLIC_URL + picture.path,
    'image:width': picture.width,
    'image:height': picture.height,
    'image:alt': title,
  };
  // prettier-ignore
  return html`<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${SITE_NAME}</title>
<meta name="description" content="${description}">
${Object.entries(preview).map(([name, value]) => value && html`<meta property="og:${name}" content="${value}">\n`)}
<meta name="twitter:card" content="summary_large_image">
<meta name="robots" content="${unlisted || settings.DEMO ? 'noindex' : 'max-image-preview:large'}">
<link rel="canonical" href="${url}">
<link rel="icon" href="/favicon.ico">
${atom && html`<link rel="alternate" type="application/atom+xml" title="${title}" href="${atom}">`}
<script>${raw(TO_THE_APP)}</script>
<style>${raw(STYLE)}</style>`;
}

export function layout(visit: Visit, page: Page) {
  const { t, language, settings } = visit;
  const other = language === 'de' ? 'en' : 'de';
  // prettier-ignore
  return html`<!doctype html>
<html lang="${language}">
<head>${head(visit, page)}</head>
<body>
  <header class="line apart">
    <a class="line brand" href="/">${logo}${SITE_NAME}</a>
    <a class="button" href="${signInPath(page.path)}">${t.signIn}</a>
  </header>
  <main>${page.body}</main>
  <aside class="card join">
    <div class="tight"><h2>${t.joinTitle}</h2><p class="muted">${t.joinText}</p></div>
    <a class="button primary" href="${signInPath(page.path, 'signUp')}">${t.join}</a>
  </aside>
  <footer>
    <nav>
      ${(['imprint', 'privacy', 'terms'] as const).map((name) => html`<a href="/legal/${name}">${t[name]}</a>`)}
      <a href="${page.path}?lang=${other}" lang="${other}" hreflang="${other}">${t.otherLanguage}</a>
    </nav>
    ${settings.DEMO && html`<p>${t.demo}</p>`}
  </footer>
</body>
</html>`;
}
