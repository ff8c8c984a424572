// Draws the PDF named by the `file` query parameter. Only pdf.js's canvas API is used, so the
// document's links, forms and scripts are inert.

// Pages are drawn at a fixed width that stays sharp when the user zooms in.
const CANVAS_WIDTH = 1800;
const MAX_CANVAS_HEIGHT = 8000;

function reportError() {
  window.ReactNativeWebView.postMessage("error");
}

function resolveUrl(relativePath) {
  return new URL(relativePath, location.href).href;
}

async function loadDocument() {
  // A `file:` page cannot start a worker. Importing it here makes pdf.js run it on this thread.
  await import(resolveUrl("pdfjs/pdf.worker.js"));
  const { getDocument } = await import(resolveUrl("pdfjs/pdf.js"));
  return getDocument({
    url: new URLSearchParams(location.search).get("file"),
    cMapUrl: resolveUrl("pdfjs/cmaps/"),
    standardFontDataUrl: resolveUrl("pdfjs/standard_fonts/"),
    wasmUrl: resolveUrl("pdfjs/wasm/"),
  }).promise;
}

function appendPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(CANVAS_WIDTH / width, MAX_CANVAS_HEIGHT / height);
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement("canvas");
  canvas.style.aspectRatio = `${width} / ${height}`;
  document.body.append(canvas);

  // Only pages near the screen hold pixels, so memory does not grow with the page count.
  let renderTask;
  const observer = new IntersectionObserver(
    (entries) => {
      const isNearScreen = entries.at(-1).isIntersecting;
      renderTask?.cancel();
      canvas.width = isNearScreen ? viewport.width : 0;
      canvas.height = isNearScreen ? viewport.height : 0;
      renderTask = isNearScreen ? page.render({ canvas, viewport }) : undefined;
      renderTask?.promise.catch((error) => {
        if (error.name !== "RenderingCancelledException") reportError();
      });
    },
    { rootMargin: "100% 0px" },
  );
  observer.observe(canvas);
}

async function showDocument() {
  const pdf = await loadDocument();
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    appendPage(await pdf.getPage(pageNumber));
  }
}

showDocument().catch(reportError);
