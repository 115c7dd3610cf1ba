<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- head -->
    <meta
      name="description"
      content="Show a business the problem in a video, and follow the conversation."
    />
    <title>Video Voicemail</title>
    <!-- /head -->
    <style>
      :root {
        --page: #ffffff;
        --card: #f7f9f9;
        --fill: #ebeff2;
        --border: #e1e8ed;
        --text: #0f1419;
        --secondary: #536471;
        --accent: #0b6fb8;
        --tint: #eaf4fc;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #15202b;
          --card: #22303c;
          --fill: #283744;
          --border: #38444d;
          --text: #e7ebed;
          --secondary: #9aaab6;
          --accent: #3db0f5;
          --tint: #16324a;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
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
      /* A company's link, until the app draws CompanyIntro in the same place. */
      .intro {
        width: 100%;
        max-width: 640px;
        margin: 0 auto;
        overflow-y: auto;
        overflow-wrap: anywhere;
        box-shadow:
          0 0 0 1px var(--border),
          0 0 0 100vw var(--card);
        color: var(--text);
        font:
          16px/22px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
      .intro :is(h1, p, ul) {
        margin: 0;
        padding: 0;
      }
      .intro header {
        padding: 16px;
        color: var(--secondary);
      }
      .intro :is(header, li, .trade, .town) {
        font-size: 14px;
        line-height: 20px;
      }
      .intro :is(header, li, .trade, .closed) {
        font-weight: 600;
      }
      .intro :is(.columns, section) {
        display: grid;
        gap: 16px;
      }
      .intro .columns {
        align-items: start;
        padding: 0 16px 16px;
      }
      .intro .identity {
        display: flex;
        align-items: center;
        gap: 16px;
      }
      .intro .identity div {
        display: grid;
        gap: 2px;
      }
      .intro .stacked {
        flex-direction: column;
        align-items: start;
      }
      .intro .logo {
        flex: none;
        box-sizing: border-box;
        height: 72px;
        padding: 4px;
        border: 1px solid var(--border);
        border-radius: 8px;
        background: #fff;
        object-fit: contain;
      }
      .intro .avatar {
        flex: none;
        width: 72px;
        height: 72px;
        border-radius: 50%;
        background: var(--tint);
        color: var(--accent);
        font-size: 27.36px;
        font-weight: 700;
        line-height: 72px;
        text-align: center;
      }
      .intro h1 {
        white-space: pre-wrap;
        font-size: 20px;
        line-height: 26px;
      }
      .intro .trade {
        color: var(--accent);
      }
      .intro .town {
        color: var(--secondary);
      }
      .intro ul {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        list-style: none;
      }
      .intro li {
        padding: 6px 12px;
        border-radius: 16px;
        background: var(--fill);
      }
      .intro #opening {
        margin: 16px auto;
        font-family: inherit;
      }
      @media (min-width: 900px) {
        .intro {
          max-width: 1040px;
          box-shadow: none;
        }
        .intro .columns {
          grid-template-columns: 360px 1fr;
          gap: 32px;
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
      <!-- body -->
      <p id="opening" role="status">Opening Video Voicemail…</p>
      <!-- /body -->
    </div>
  </body>
</html>
