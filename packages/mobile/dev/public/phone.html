<!doctype html>
<!-- The app alone. The dev panel frames it, and the e2e tests open it directly. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sawa</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/maplibre-gl.css" />
    <link rel="stylesheet" href="/preview/system.css" />
    <link rel="stylesheet" href="/preview/phone.css" />
  </head>
  <body>
    <div id="root" data-page="phone"></div>
    <script src="/preview/maplibre-gl.js"></script>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
