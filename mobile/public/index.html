<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Show a business the problem in a video, and follow the conversation."
    />
    <title>Video Voicemail</title>
    <style>
      :root {
        --page: #ffffff;
        --accent: #0b6fb8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #15202b;
          --accent: #3db0f5;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* On a weak signal, this is all there is for several seconds. */
      #opening {
        margin: auto;
        color: var(--accent);
        font: 14px system-ui;
      }
      #opening::before {
        content: '';
        display: block;
        width: 28px;
        height: 28px;
        margin: 0 auto 12px;
        border: 4px solid;
        border-right-color: transparent;
        border-radius: 50%;
        animation: turn 0.75s linear infinite;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Video Voicemail needs JavaScript.</noscript>
    <div id="root">
      <p id="opening" role="status">Opening Video Voicemail…</p>
    </div>
  </body>
</html>
