<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Firmpost</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/editor.css" />
    <style>
      /* Inter stands in for the phone's font, under a name in react-native-web's system font stack. */
      @font-face {
        font-family: 'Segoe UI';
        font-weight: 100 900;
        src: url('/fonts/inter.woff2');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/fonts/icons.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        font-family: 'Segoe UI', sans-serif;
      }
      body {
        background: #2c3d5b;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/logo.svg') center / 96px no-repeat;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      [contenteditable] {
        min-width: 0;
        outline: none;
      }
      /* On a phone, text in a row keeps its width unless a style lets it shrink. */
      :where([dir='auto']) {
        flex-shrink: 0;
        max-width: 100%;
      }
      /* The track and thumb of a switch, at the size that iOS draws them. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(+ div + input[role='switch']) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(+ input[role='switch']) {
        left: 0 !important;
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background: #fff !important;
      }
      div:has(+ input[role='switch']:checked) {
        left: 20px !important;
      }
      /* FlashList measures a display: none screen as empty, and then mounts every row. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #status-bar,
      #home-indicator {
        position: fixed;
        z-index: 100000;
        pointer-events: none;
      }
      #status-bar {
        inset: 0 0 auto;
        display: flex;
        align-items: center;
        justify-content: space-between;
        height: 47px;
        padding: 0 30px 0 42px;
        color: #fff;
        font-size: 16px;
        font-weight: 600;
      }
      #status-icons {
        font: 17px MaterialDesignIcons;
        letter-spacing: 3px;
      }
      #home-indicator {
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: #7a869f;
      }
      /* A short window is a phone with a home button, as in FakeSafeAreaProvider.jsx. */
      @media (max-height: 667px) {
        #status-bar {
          height: 20px;
          font-size: 12px;
        }
        #status-icons {
          font-size: 13px;
        }
        #home-indicator {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <span>9:41</span>
      <span id="status-icons">&#xF08BE;&#xF05A9;&#xF0079;</span>
    </div>
    <div id="home-indicator"></div>
    <script src="/config.js"></script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
