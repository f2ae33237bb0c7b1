<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#14264A" />
    <title>Gym Attendance</title>
    <!-- launch -->
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      /* fonts */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf7ef;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1626;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Gym Attendance needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
