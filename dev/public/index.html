<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
  </head>
  <body style="margin: 0">
    <noscript>The simulator needs JavaScript.</noscript>
    <div id="root">
      <p style="margin: 40vh 24px 0; font: 18px system-ui; text-align: center">
        Building the app. The first time takes about a minute.
      </p>
    </div>
  </body>
</html>
