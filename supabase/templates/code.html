<div
  style="
    max-width: 480px;
    font:
      16px/1.5 system-ui,
      sans-serif;
    color: #0e1722;
  "
>
  <p lang="de">Gib diesen Code in der App ein, um dein Passwort zu ändern.</p>
  <p lang="en" style="color: #475566">Enter this code in the app to change your password.</p>
  <p style="font: 600 32px monospace; letter-spacing: 4px">{{ .Token }}</p>
</div>
