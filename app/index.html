<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%APP_NAME%</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/src/web/main.web.ts"></script>
  </body>
</html>
