<!doctype html>
<html lang="en">
  <head>
    <title>Soleira preview</title>
    <!-- Expo adds the phone's entry point to this page, and a browser cannot run it. -->
    <script>
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
</html>
