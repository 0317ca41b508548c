import { provideServices } from "@context/services";
import { act, renderHook } from "@testing-library/react-native";
import { pickPhotos, preparePhoto } from "./pickPhotos";
import { usePhotoDraft } from "./usePhotoDraft";

jest.mock("./pickPhotos");

const PHOTO_URL = "https://photos.example.com/1";

beforeEach(() => {
  provideServices({ media: { upload: async () => PHOTO_URL } });
  jest.mocked(preparePhoto).mockResolvedValue({ uri: "file:///scaled.jpg" });
});

test("finish includes a photo that the picker returns after finish is called", async () => {
  let resolvePicker;
  jest.mocked(pickPhotos).mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
  const draft = renderHook(() => usePhotoDraft("vehicles/1", [], 10)).result.current;

  await act(async () => {
    void draft.pick();
    const urls = draft.finish();
    resolvePicker([{ uri: "file:///picked.jpg" }]);

    await expect(urls).resolves.toEqual([PHOTO_URL]);
  });
});
