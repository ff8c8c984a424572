import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "./photo-picker";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const picker = jest.mocked(ImagePicker);
const { DENIED, GRANTED, UNDETERMINED } = ImagePicker.PermissionStatus;

function createPermission(status: ImagePicker.PermissionStatus): ImagePicker.PermissionResponse {
  return { status, granted: status === GRANTED, canAskAgain: status !== DENIED, expires: "never" };
}

function createResult(fileName: string | null): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri: "file:///original", fileName, width: 0, height: 0 }] };
}

/** The saved file's URI names its dimensions and format. */
function mockDecodedImage(width: number, height: number): void {
  let size = { width, height };
  const context = {
    resize(target: { width: number }) {
      size = { width: target.width, height: Math.round((height * target.width) / width) };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `file:///${size.width}x${size.height}.${format}`,
      }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue(createPermission(GRANTED));
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(createPermission(UNDETERMINED));
  picker.launchImageLibraryAsync.mockResolvedValue(createResult("IMG_1.HEIC"));
  mockDecodedImage(1170, 2532);
});

describe("pickPhotos", () => {
  test.each(["IMG_1.HEIC", "IMG_1.jpg"])(
    "re-encodes %s as JPEG whatever its name says",
    async (name) => {
      picker.launchImageLibraryAsync.mockResolvedValue(createResult(name));

      expect(await photoPicker.pickPhotos("library", 1)).toEqual({
        status: "picked",
        photos: [{ uri: "file:///1170x2532.jpeg", fileName: "IMG_1.jpg" }],
      });
    },
  );

  test("scales a camera photo down to six megapixels and names it", async () => {
    mockDecodedImage(6000, 8000);
    picker.launchCameraAsync.mockResolvedValue(createResult(null));

    expect(await photoPicker.pickPhotos("camera", 1)).toMatchObject({
      photos: [{ uri: "file:///2121x2828.jpeg", fileName: "photo.jpg" }],
    });
  });

  test("keeps a long screenshot at its full width", async () => {
    mockDecodedImage(720, 8000);

    expect(await photoPicker.pickPhotos("library", 1)).toMatchObject({
      photos: [{ uri: "file:///720x8000.jpeg" }],
    });
  });

  test("limits the selection", async () => {
    await photoPicker.pickPhotos("library", 4);

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
    );
  });

  test("never requests library access", async () => {
    await photoPicker.pickPhotos("library", 1);

    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test("reports denied library access without opening the picker", async () => {
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue(createPermission(DENIED));

    expect(await photoPicker.pickPhotos("library", 1)).toEqual({ status: "denied" });
    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test("reports denied camera access without opening the camera", async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue(createPermission(DENIED));

    expect(await photoPicker.pickPhotos("camera", 1)).toEqual({ status: "denied" });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports a permission that is refused while the camera launches as denied", async () => {
    const code = "ERR_USER_REJECTED_PERMISSIONS";
    picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error("Rejected"), { code }));

    expect(await photoPicker.pickPhotos("camera", 1)).toEqual({ status: "denied" });
  });

  test("reports a cancelled picker", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos("library", 1)).toEqual({ status: "cancelled" });
  });

  test("rejects rather than return the original when decoding fails", async () => {
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
      renderAsync: () => Promise.reject(new Error("Could not load the image")),
      release: jest.fn(),
    });

    await expect(photoPicker.pickPhotos("library", 1)).rejects.toThrow("Could not load the image");
  });
});

describe("recoverPendingPhotos", () => {
  test("re-encodes the pending photo", async () => {
    picker.getPendingResultAsync.mockResolvedValue(createResult("receipt.png"));

    expect(await photoPicker.recoverPendingPhotos()).toEqual([
      { uri: "file:///1170x2532.jpeg", fileName: "receipt.jpg" },
    ]);
  });

  test.each([null, { canceled: true, assets: null } as const, { code: "ERR", message: "Failed" }])(
    "returns no photos for the result %j",
    async (result) => {
      picker.getPendingResultAsync.mockResolvedValue(result);

      expect(await photoPicker.recoverPendingPhotos()).toEqual([]);
    },
  );
});
