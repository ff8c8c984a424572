import TextRecognition from "@react-native-ml-kit/text-recognition";

import type { TextRecognizer } from "./types";

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines.map(({ text, frame }) => ({ text, frame })));
  },
};
