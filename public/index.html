<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <!-- After a failed request the Firestore SDK would load an image from google.com, to test the network. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Pulling down to reload would end a call. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout. Without it, a list measures its rows as 0 high and draws them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Inside the control, where no list or panel can clip it. */
      [role]:focus-visible {
        outline-offset: -2px;
      }
      /* A heading or panel holds the focus only so that reading starts there. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Longcord needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
