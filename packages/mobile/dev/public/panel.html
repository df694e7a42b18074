<!doctype html>
<!-- The previewed phone, with the dev panel beside it. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sawa preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/system.css" />
    <link rel="stylesheet" href="/preview/panel.css" />
  </head>
  <body>
    <div id="root" data-page="panel">
      <p>Metro is building the app. The first build takes about a minute.</p>
    </div>
    <script defer src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
