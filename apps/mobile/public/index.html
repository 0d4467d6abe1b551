<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A0E14" />
    <title>Rural Cargo</title>
    <link rel="icon" href="/app/icon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        text-rendering: geometricPrecision;
        background: #0a0e14;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/app/icon.svg') center / 72px no-repeat;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
