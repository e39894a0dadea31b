<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        background: black;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      svg text,
      select,
      input[type='datetime-local'] {
        font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      /* dir="auto" implies unicode-bidi: plaintext, which makes the layout of long text 10× slower. */
      textarea {
        unicode-bidi: normal;
      }
      /* A phone's scroll bars float above the page and take none of its width. */
      * {
        scrollbar-width: none;
      }
      :focus-visible {
        outline: 2px solid #9a7b38;
        outline-offset: -2px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }

      ::-webkit-calendar-picker-indicator {
        opacity: 0.5;
      }
      input[type='range'] {
        appearance: none;
        width: 100%;
        height: 44px;
        margin: 0;
        background: var(--track) center / 100% 6px no-repeat;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 28px;
        height: 28px;
        border-radius: 50%;
        background: currentColor;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
