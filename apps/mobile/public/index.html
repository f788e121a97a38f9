<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/config.json" as="fetch" crossorigin />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b1017;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-color-scheme: light) {
        html,
        body {
          background: #f3f5f8;
        }
      }
      #root {
        display: flex;
        height: 100%;
      }
      #splash {
        margin: auto;
        color: #74839a;
        font:
          bold 28px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
      * {
        scrollbar-width: thin;
        /* What takes the focus scrolls clear of a floating header and the compose button. */
        scroll-padding-block: 56px 88px;
      }
      /* Without specificity, so that a text field can draw the ring around its whole box. */
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: 1px;
      }
      /* These reach their frame's edge, where a ring around them would be cut off. */
      nav a,
      canvas,
      div[tabindex='0']:not([role]),
      [role='log'] {
        outline-offset: -2px;
      }
      :focus-visible:has(> [data-photo]:only-child)::after {
        content: '';
        position: absolute;
        inset: 0;
        border: 3px solid var(--accent);
        outline: 2px solid white;
        outline-offset: -5px;
        pointer-events: none;
      }
      [tabindex='-1'] {
        outline: none;
      }
      /* A covered screen keeps its layout. Without one, its list measures each row as empty and loses its place. */
      [inert][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      [data-testid='loading-route']:not(:only-child) {
        display: none;
      }
      @media (hover: hover) {
        a:hover,
        button:enabled:hover,
        [role='tab']:hover {
          opacity: 0.85;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Spotter braucht JavaScript. Spotter needs JavaScript.</noscript>
    <div id="root"><b id="splash">Spotter</b></div>
  </body>
</html>
