<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farflung preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #ebe6e1;
        color: #1d1a24;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #1d1a24;
        border-radius: 54px;
        background: #fff;
        box-shadow: 0 24px 60px #1d1a2440;
      }
      aside {
        width: 280px;
        padding: 8px 24px 24px;
        border-radius: 20px;
        background: #fff;
      }
      h1 {
        margin: 16px 0 4px;
        font-size: 18px;
      }
      h2 {
        margin: 20px 0 4px;
        color: #67616d;
        font-size: 12px;
        text-transform: uppercase;
      }
      p {
        margin: 0;
        color: #67616d;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        min-height: 32px;
      }
      button,
      select {
        padding: 6px 10px;
        border: 1px solid #d5cec7;
        border-radius: 8px;
        background: #faf7f4;
        color: inherit;
        font: inherit;
      }
      button {
        margin: 6px 2px 0 0;
        cursor: pointer;
      }
      @media (max-width: 500px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Farflung" src="/app"></iframe>
    <aside>
      <h1>Preview switches</h1>
      <p>These control the fakes. They are not part of the app.</p>
      <h2>Network</h2>
      <label>Offline <input type="checkbox" data-switch="isOffline" /></label>
      <label
        >Backup server fault
        <select id="server-fault">
          <option>none</option>
          <option>timeout</option>
          <option>401</option>
          <option>500</option>
        </select>
      </label>
      <p>Sign-in codes are printed in the terminal.</p>
      <h2>Store</h2>
      <label
        >Purchase result
        <select data-switch="billingError">
          <option value="">success</option>
          <option>cancelled</option>
          <option>pending</option>
          <option>alreadyOwned</option>
          <option>notOwned</option>
          <option>offline</option>
          <option>unavailable</option>
          <option>failed</option>
        </select>
      </label>
      <label
        >Account owns Pro <input type="checkbox" data-switch="isProOwned"
      /></label>
      <button id="late-purchase">Complete a late purchase</button>
      <h2>Device</h2>
      <label
        >Photo permission denied
        <input type="checkbox" data-switch="isPhotoPermissionDenied"
      /></label>
      <label
        >Disk full <input type="checkbox" data-switch="isDiskFull"
      /></label>
      <label
        >Wallpaper colours (after reload)
        <input type="checkbox" data-switch="hasWallpaperPalette"
      /></label>
      <h2>Replace all data</h2>
      <button data-profile="demo">Demo</button>
      <button data-profile="usual">Usual</button>
      <button data-profile="heavy">Heavy</button>
      <button id="reset">Reset to first launch</button>
    </aside>
    <script type="module" src="/switchesPanel.js"></script>
  </body>
</html>
