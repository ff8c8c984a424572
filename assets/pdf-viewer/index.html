<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <!-- The PDF is untrusted, so the page may reach no network address. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src file: 'wasm-unsafe-eval'; connect-src file:; style-src 'unsafe-inline'; img-src blob: data:; font-src data:; form-action 'none'; base-uri 'none'"
    />
    <title>PDF</title>
    <style>
      body {
        margin: 0;
        background: #62646b;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
        background: #ffffff;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body></body>
</html>
