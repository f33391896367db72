<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <meta name="apple-mobile-web-app-title" content="School Notices" />
    <script src="/last-look.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overscroll-behavior: none;
        background: var(--page, #121212);
        color: #a3a9ae;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        -webkit-font-smoothing: antialiased;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > img {
        width: 72px;
        margin: auto;
        border-radius: 16px;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* A text box shows its focus by its caret and its label. */
      :is(input:not([type='date'], [type='time']), textarea):focus-visible {
        outline: none;
        caret-color: var(--accent);
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>School Newsletter Organizer needs JavaScript.</noscript>
    <div id="root"><img src="/icon-192.png" alt="School Newsletter Organizer is loading" /></div>
  </body>
</html>
