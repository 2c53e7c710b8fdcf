<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no" />
    <title>Farflung</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* Unlike hidden overflow, clipped overflow cannot be scrolled towards a sheet that is still off screen. */
      #root {
        overflow: clip;
        display: flex;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      input,
      textarea {
        outline: none;
      }

      /* react-native-safe-area-context measures the padding of this element. */
      body > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }

      #system-bars {
        position: fixed;
        inset: 0;
        z-index: 100000;
        pointer-events: none;
        width: 100%;
        height: 100%;
        fill: currentColor;
        direction: ltr;
        font: 16px Manrope-Bold;
        text-size-adjust: none;
      }
      /* A covered screen keeps its layout on a phone. Without it, FlashList measures rows as 0 high and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <svg id="system-bars" aria-hidden="true">
      <text x="34" y="30">9:41</text>
      <svg x="100%" overflow="visible">
        <path d="M-82 30v-4h3v4zm5 0v-6h3v6zm5 0v-9h3v9zm5 0v-11h3v11z" />
        <rect x="-54" y="19" width="24" height="11" rx="3.5" />
      </svg>
      <rect
        x="50%"
        y="100%"
        width="134"
        height="5"
        rx="2.5"
        transform="translate(-67 -13)" />
    </svg>
    <script src="/preview.js"></script>
  </body>
</html>
