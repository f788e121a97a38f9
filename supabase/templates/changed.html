<div
  style="
    max-width: 480px;
    font:
      16px/1.5 system-ui,
      sans-serif;
    color: #0e1722;
  "
>
  <p lang="de">
    Die Anmeldedaten deines Kontos wurden geändert, und deine anderen Geräte sind abgemeldet. Warst du das
    nicht, wähle in der App sofort „Passwort vergessen?“ oder schreib an die Adresse im Impressum.
  </p>
  <p lang="en" style="color: #475566">
    Your account's sign-in details were changed, and your other devices are signed out. If that was not you,
    choose “Forgot your password?” in the app at once, or write to the address in the legal notice.
  </p>
</div>
