import { createWorker, OEM, PSM } from "tesseract.js";

import type { TextRecognizer } from "@/services";

/** Tesseract stands in for ML Kit. `dev/public/tesseract` links to its files in node_modules. */
export const browserTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const baseUrl = `${location.origin}/tesseract`;
    const worker = await createWorker(["eng", "spa"], OEM.LSTM_ONLY, {
      workerPath: `${baseUrl}/worker.min.js`,
      corePath: `${baseUrl}/tesseract-core-simd-lstm.wasm.js`,
      langPath: baseUrl,
    });
    try {
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
        }));
    } finally {
      await worker.terminate();
    }
  },
};
