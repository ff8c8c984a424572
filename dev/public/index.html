<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Consta</title>
    <style>
      /* "Segoe UI" comes early in react-native-web's font stack. Where Inter is installed it takes
         that place, being closer to the phones' system fonts. */
      @font-face {
        font-family: "Segoe UI";
        font-weight: 400;
        src: local("Inter Regular"), local("Inter-Regular");
      }
      @font-face {
        font-family: "Segoe UI";
        font-weight: 500;
        src: local("Inter Medium"), local("Inter-Medium");
      }
      @font-face {
        font-family: "Segoe UI";
        font-weight: 600;
        src: local("Inter SemiBold"), local("Inter-SemiBold");
      }
      @font-face {
        font-family: "Segoe UI";
        font-weight: 700;
        src: local("Inter Bold"), local("Inter-Bold");
      }

      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }

      h1 {
        font-family: "Segoe UI", system-ui, sans-serif !important;
      }

      /* Fields draw their own focus border, and grow with their text as they do on a phone. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }

      /* react-native-web colors the thumb of an active switch teal. */
      div:has(+ input[role="switch"]) {
        background-color: #ffffff !important;
      }

      /* Native headers inset their buttons. The browser's header does not. */
      div[style*="height: 64px"] > div:has(> div > h1) {
        padding: 0 20px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
