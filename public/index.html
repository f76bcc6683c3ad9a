<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F1F4F4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0C1111" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f1f4f4, #0c1111);
      }
      #root {
        display: flex;
      }
      /* Box, Words and Touch. These give way to any style that a screen sets. */
      :where(.box, .words) {
        box-sizing: border-box;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-flow: column nowrap;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.words) {
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.words .words) {
        display: inline;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: hidden;
      }
      :where(.touch) {
        margin: 0;
        padding: 0;
        background: none;
        touch-action: manipulation;
      }
      .touch:enabled {
        cursor: pointer;
      }
      .touch:enabled:active {
        opacity: 0.55;
      }
      .screen {
        position: relative;
        flex: 1 1 0;
        contain: strict;
      }
      .screen[hidden] {
        display: none;
      }
      .long-list {
        position: relative;
        flex: 1 1 0;
        overflow: hidden auto;
        overflow-anchor: none;
        contain: strict;
      }
      .long-list:focus-visible {
        outline: none;
      }
      :lang(ja) body {
        word-break: auto-phrase;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0a6e6c, #63d2ca);
        outline-offset: -2px;
      }
      :is([aria-checked='true'], [aria-current='true'], button):focus-visible {
        box-shadow: inset 0 0 0 4px light-dark(#fff, #1a2222);
      }
      [data-testid='task-row'] {
        touch-action: pan-y;
        contain: content;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
