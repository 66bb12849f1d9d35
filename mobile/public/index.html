<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f7f9fb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a0d11" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The background until the app applies its theme, whose rules are more specific. */
      html {
        background: #f7f9fb;
      }
      html:where([data-color-scheme='dark']) {
        background: #0a0d11;
      }
    </style>
    <script src="/startup.js"></script>
  </head>
  <body>
    <noscript>Nowlane needs JavaScript. Turn it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>
