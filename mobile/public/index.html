<!doctype html>
<html lang="%LANG_ISO_CODE%" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#255586" />
    <link rel="icon" href="/emblem.svg" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #fbf1e5; overscroll-behavior: none; }
      #root { display: flex; }
      /* Two rings, so that one of them shows on navy and the other on cream. */
      :focus-visible { outline: 2px solid #333333 !important; outline-offset: 2px; box-shadow: 0 0 0 2px #fbf1e5; }
      .in-exam { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
      .in-exam textarea { -webkit-user-select: text; user-select: text; }
      @media print { .in-exam { display: none; } }
    </style>
  </head>
  <body>
    <noscript
      >Aktifkan JavaScript untuk membuka portal. Turn on JavaScript to open the portal.</noscript
    >
    <div id="root"></div>
  </body>
</html>
