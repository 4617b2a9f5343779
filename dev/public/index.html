<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0e17;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: 'Building the app. The first start can take a minute.';
        margin: auto;
        font: 16px system-ui;
        color: #a7aec4;
        animation: fade-in 0.3s 3s backwards;
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
