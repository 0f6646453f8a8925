<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PaasKaam preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #78788c;
      }
      /* The transform keeps the modals, which have a fixed position, within the phone's width. */
      body {
        max-width: 412px;
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        transform: translate(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The app draws its own focus border. */
      input,
      textarea {
        outline: none;
      }
    </style>
    <script>
      // AsyncStorage uses localStorage. With storage per tab, each tab is a separate phone.
      Object.defineProperty(window, 'localStorage', { value: sessionStorage });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
