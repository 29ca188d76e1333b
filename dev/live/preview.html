<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Soleira preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <!-- expo-sqlite loads its worker as a separate bundle, which requires lazy=true. -->
    <script src="/dev/index.bundle?platform=web&amp;dev=true&amp;lazy=true"></script>
  </body>
</html>
