<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kitpoint preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        gap: 32px;
        align-items: start;
        justify-content: center;
        margin: 24px;
        background: #d9dde4;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        flex: none;
        border: 0;
        border-radius: 28px;
        box-shadow: 0 8px 32px #0003;
      }
      form {
        display: grid;
        gap: 14px;
        width: 240px;
      }
      label {
        display: grid;
        gap: 4px;
      }
      select,
      input {
        box-sizing: border-box;
        width: 100%;
        padding: 6px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Kitpoint" src="./app.html" width="390" height="844"></iframe>
    <form>
      <h2>Preview controls</h2>
      <label
        >Screen
        <select name="screenSize">
          <option value="390x844">Phone</option>
          <option value="360x640">Small phone</option>
          <option value="1180x820">Tablet</option>
        </select>
      </label>
      <label
        >Network
        <select name="isOnline">
          <option value="true">Online</option>
          <option value="false">Offline</option>
        </select>
      </label>
      <label
        >In front of the camera
        <select name="picture">
          <option value="faces/astronaut-probe.jpg">Enrolled employee</option>
          <option value="faces/grace_hopper-probe.jpg">Stranger</option>
          <option value="faces/faceless.jpg">Nobody</option>
          <option value="webcam">Webcam</option>
        </select>
      </label>
      <label
        >Or a picture of your own
        <input name="pictureFile" type="file" accept="image/*"
      /></label>
      <label
        >Scan a code
        <input
          name="scannedCode"
          placeholder="kitpoint:point:NG-01, then Enter"
      /></label>
      <label
        >Camera permission
        <select name="cameraPermission">
          <option value="prompt">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label
        >Location permission
        <select name="locationPermission">
          <option value="prompt">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <a href="http://localhost:8025" target="_blank"
        >Mailbox with sign-in codes</a
      >
    </form>
    <script type="module" src="./controlPanel.js"></script>
  </body>
</html>
