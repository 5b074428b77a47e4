<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#DD3800" />
    <title>Tipoff</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A spinner, until the app has loaded and drawn something. */
      #root:empty::before {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #ffe6d8;
        border-top-color: #ff4000;
        border-radius: 50%;
        animation: turn 0.8s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tipoff needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
