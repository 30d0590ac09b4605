<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src '{{scriptHash}}'; style-src '{{styleHash}}'; img-src blob: data:; connect-src blob: data:; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    {{style}}
  </head>
  <body>
    <div id="viewer"></div>
    <div id="crosshair"></div>
    {{script}}
    <!--
{{licences}}
    -->
  </body>
</html>
