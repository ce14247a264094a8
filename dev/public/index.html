<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Ninekey</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
        min-height: 0;
      }
      * {
        scrollbar-width: none !important;
      }
      /* A browser has no on-screen keyboard, so ScrollContent's clearance for an error line is set here. */
      input {
        scroll-margin-bottom: 48px;
      }
      /* A phone-sized frame on wide windows. */
      @media (min-width: 520px) {
        html {
          display: grid;
          place-items: center;
          background: #d8dae0;
        }
        body {
          position: relative;
          width: 390px;
          height: min(844px, 100vh - 40px);
          border: 8px solid #14171f;
          border-radius: 36px;
          box-shadow: 0 20px 60px rgba(13, 15, 20, 0.25);
        }
      }
      .system-notice::after {
        content: attr(data-text);
        position: absolute;
        inset: 8px 16px auto;
        padding: 10px 16px;
        border-radius: 16px;
        background: rgba(20, 23, 31, 0.9);
        color: #fff;
        font: 13px Inter;
        text-align: center;
        overflow-wrap: anywhere;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
