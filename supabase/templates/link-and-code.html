<div
  style="
    max-width: 480px;
    font:
      16px/1.5 system-ui,
      sans-serif;
    color: #0e1722;
  "
>
  <p lang="de">Öffne diesen Link oder gib den Code in der App ein. Beide gelten eine Stunde.</p>
  <p lang="en" style="color: #475566">Open this link, or enter the code in the app. Both last for an hour.</p>
  <p><a href="{{ .ConfirmationURL }}" style="font-weight: 600; color: #0a58b5">Weiter · Continue</a></p>
  <p style="font: 600 32px monospace; letter-spacing: 4px">{{ .Token }}</p>
  <p lang="de">Du hast das nicht angefordert? Dann kannst du diese E-Mail löschen.</p>
  <p lang="en" style="color: #475566">If you did not ask for this, you can delete this email.</p>
</div>
