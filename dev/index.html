<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Larkbell preview</title>
    <link rel="icon" href="/files/images/icon.svg" />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: light-dark(#d9d8d3, #15181c);
        font: 14px system-ui;
      }
      iframe {
        width: 390px;
        height: min(800px, 100vh - 48px);
        border: 10px solid #000;
        border-radius: 36px;
        background: Canvas;
      }
      form,
      label {
        display: grid;
        gap: 4px;
      }
      form {
        gap: 14px;
        width: 220px;
      }
      h1,
      p {
        margin: 0;
      }
      button,
      select {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Larkbell" src="phone.html#root"></iframe>
    <form>
      <h1>Preview</h1>
      <p>
        The first load takes about half a minute. Alarms, storage and the clock
        are stand-ins.
      </p>
      <button type="button" name="loadSampleAlarms">
        Replace data with sample alarms
      </button>
      <button type="button" name="jumpToNextRing">Jump to the next ring</button>
      <label
        >Alarm permission
        <select name="permission">
          <option value="undecided">Not asked; will allow</option>
          <option value="undecided-denied">Not asked; will deny</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label
        >Time zone
        <select name="timeZoneId"></select
      ></label>
      <label
        >Clock
        <select name="hourCycle">
          <option value="12">12-hour</option>
          <option value="24">24-hour</option>
        </select>
      </label>
      <button type="button" name="failNextSchedule">
        Fail the next schedule call
      </button>
      <button type="button" name="reset">Reset to a fresh install</button>
    </form>
    <script src="panel.js"></script>
  </body>
</html>
