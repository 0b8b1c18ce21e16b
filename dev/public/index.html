<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* NativeWind throws if this flag arrives with global.css, after its runtime has loaded. */
      :root {
        --css-interop-darkMode: media;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
