<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Dosekeep code</title>
  </head>
  <body style="margin: 0; padding: 32px 24px; font: 16px/1.5 system-ui, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto">
      <h1 style="margin: 0 0 8px; font-size: 22px">Your Dosekeep code</h1>
      <p style="margin: 0">Enter it in the app to link your account.</p>
      <p style="margin: 24px 0; font-size: 36px; font-weight: bold; letter-spacing: 6px">{{.Code}}</p>
      <p style="margin: 0 0 24px">It works once and expires in {{.LifetimeMinutes}} minutes.</p>
      <p style="margin: 0; padding-top: 16px; border-top: 1px solid gray; font-size: 14px">
        If you didn't ask for this code, you can ignore this email. Never share the code with anyone.
      </p>
    </div>
  </body>
</html>
