<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Firmpost preview</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        align-items: center;
        justify-content: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 16px;
        background: #dde2ed;
      }
      iframe {
        height: clamp(568px, 100vh - 48px, 844px);
        max-width: calc(100vw - 48px);
      }
      #phone {
        width: 390px;
        border: 7px solid #111a2e;
        border-radius: 54px;
        background: #2c3d5b;
        box-shadow: 0 24px 60px #111a2e40;
      }
      #console {
        width: 480px;
        border: 0;
        border-radius: 20px;
        background: #f4f6fa;
        box-shadow: 0 8px 30px #111a2e20;
      }
      #pushes {
        display: grid;
        gap: 8px;
        font:
          600 13px system-ui,
          sans-serif;
        color: #7583a3;
      }
      #pushes button {
        padding: 10px 14px;
        border: 0;
        border-radius: 12px;
        font: inherit;
        color: #fff;
        background: #2c3d5b;
        cursor: pointer;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #2a3248;
        }
      }
    </style>
  </head>
  <body>
    <iframe
      id="phone"
      title="Firmpost app"
      src="/app"
      allow="clipboard-write"></iframe>
    <div id="pushes">
      Send a push:
      <button value="receipt">Receipt</button>
      <button value="followup">Follow-up</button>
      <button value="booking">Booking</button>
    </div>
    <iframe id="console" title="Development console"></iframe>
    <script src="/config.js"></script>
    <script>
      document.getElementById('console').src = window.previewConfig.consoleUrl;
      for (const button of document.querySelectorAll('#pushes button')) {
        button.onclick = () =>
          document
            .getElementById('phone')
            .contentWindow.emitSamplePush(button.value);
      }
    </script>
  </body>
</html>
