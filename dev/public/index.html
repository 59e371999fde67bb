<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Ibid</title>
    <style>
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
      /* A browser scrolls `overflow: hidden` containers to reveal a focused control. A phone does not. */
      #root,
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* The rules below give inputs, inline views and scroll views their phone behavior. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      [dir='auto'] > [role='button'] {
        vertical-align: 4px;
      }
      div {
        touch-action: manipulation !important;
      }
      /* A covered screen keeps its layout on a phone. With zero-height rows, a list mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
