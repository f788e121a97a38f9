import { palettes } from '@spotter/domain/illustration/palettes';

const variables = (colors: Record<string, string>) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

/** It travels inside each page, which then needs only its picture to be drawn. */
export const STYLE = `
@font-face { font-family: Mono; src: url(/fonts/mono.woff2); font-weight: 400 700; font-display: swap }
:root { color-scheme: dark light; ${variables(palettes.dark)} }
@media (prefers-color-scheme: light) { :root { ${variables(palettes.light)} } }
* { box-sizing: border-box; margin: 0; min-width: 0 }
body { max-width: 1132px; margin: auto; padding: 0 16px; background: var(--bg); color: var(--text); overflow-wrap: anywhere;
  font: .9375rem/1.35 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif }
a { color: inherit; text-decoration: none }
a:hover, a:active { opacity: .85 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px }
img { display: block }
ul { padding: 0; list-style: none }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -.4px }
h2 { font-size: 1.25rem; letter-spacing: -.2px }
small { font-size: .8125rem }
small, dt, .muted { color: var(--muted) }
.mono { font-family: Mono, ui-monospace, monospace; font-weight: 600 }
.link { color: var(--accent); font-weight: 600 }
.special { color: var(--livery); font-weight: 600 }
.words { white-space: pre-line }
.off { text-decoration: line-through }
main, .stack { display: grid; gap: 16px; align-content: start }
main { gap: 24px; padding-top: 8px }
.tight { display: grid; gap: 2px; flex: 1; justify-items: start }
.line, .chips { display: flex; align-items: center; gap: 12px }
.chips { flex-wrap: wrap; gap: 8px }
.apart { justify-content: space-between }
body > header { min-height: 64px }
.brand { gap: 10px; min-height: 44px; font-size: 1.25rem; font-weight: 700 }
.button, .chip { display: inline-flex; align-items: center; justify-content: center; gap: 6px; min-height: 44px; padding: 0 16px;
  border-radius: 12px; background: var(--raised); font-weight: 600 }
.primary { min-height: 48px; padding: 0 24px; background: var(--accent); color: var(--onAccent) }
.chip { border-radius: 22px; font-size: .8125rem }
.badge { padding: 3px 8px; border-radius: 6px; background: var(--raised); font-size: .75rem; font-weight: 600 }
.livery { background: var(--liveryFill); color: var(--onLivery) }
.danger { background: var(--dangerSoft); color: var(--danger) }
.card { padding: 16px; border-radius: 16px; background: var(--surface) }
.split { display: grid; gap: 16px; align-items: start }
.hero { position: relative; margin: 0 -16px; overflow: hidden; background: var(--surface) }
.hero img { width: 100%; height: auto; max-height: 82vh; object-fit: contain }
.hero .badge, .grid .badge { position: absolute; right: 8px; bottom: 8px; background: var(--overPhoto); color: var(--onPhoto) }
.hero a.badge::after { content: ''; position: absolute; inset: -14px -8px -8px }
.grid { display: grid; grid-template-columns: repeat(2, 1fr); gap: 2px; margin: 0 -16px }
.grid a { position: relative; display: block }
.grid img, .row img { width: 100%; aspect-ratio: 3/2; object-fit: cover; background: var(--raised) }
.avatar { display: grid; place-items: center; flex: none; width: 2.75em; height: 2.75em; border-radius: 50%; object-fit: cover;
  background: var(--raised); font-size: 16px; font-weight: 600 }
.large .avatar { font-size: 30px }
.row { min-height: 72px; padding: 10px 0 }
.row img { flex: none; width: 84px; border-radius: 10px }
.row b { font-size: 1.0625rem }
li:has(.row) + li, dl div + div { border-top: 1px solid var(--line) }
.time { display: grid; flex: none; justify-items: end }
.time time { font-size: 1.25rem }
.board { font-size: 2rem; line-height: 1.2 }
.top { align-items: start }
.top time { font-size: 1.5rem; line-height: 1.6 }
.chips:empty { display: none }
dl.card, ul.card { padding-block: 4px }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0 }
dt { flex: none }
dd { text-align: right }
.join { display: grid; gap: 16px; margin-top: 32px; padding: 24px; background: var(--accentSoft) }
footer { padding: 16px 0 32px; color: var(--muted); font-size: .8125rem }
footer nav { display: flex; flex-wrap: wrap; gap: 0 24px }
footer nav a { padding: 14px 0 }
@media (min-width: 768px) {
  .hero, .grid { margin: 0 }
  .hero { border-radius: 16px }
  .grid { grid-template-columns: repeat(3, 1fr); gap: 8px }
  .grid img { border-radius: 10px }
  .row img { width: 108px }
  .join { grid-template-columns: 1fr auto; align-items: center }
}
@media (min-width: 960px) {
  .split { grid-template-columns: 1fr 340px; gap: 16px 32px }
  .split:has(.beside) { grid-template-rows: auto 1fr }
  .beside { grid-area: 1 / 2 / span 2 }
}
`;
