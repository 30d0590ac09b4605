<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hasp preview</title>
    <link rel="icon" href="./preview/icon.svg" />
    <link rel="stylesheet" href="./preview/frame.css" />
  </head>
  <body>
    <iframe src="./phone.html" title="Hasp on a phone"></iframe>
    <!-- main.tsx, which runs in the iframe, renders into this element. -->
    <aside id="controls"></aside>
  </body>
</html>
