import type { MediaPicker, PickedFile } from '../../src/native/mediaPicker';

export interface FakeMediaPicker extends MediaPicker {
  /** What the next picker returns. While it is empty, every picker is cancelled. */
  selection: PickedFile[];
}

export function createFakeMediaPicker(): FakeMediaPicker {
  const takeSelection = async () => mediaPicker.selection.splice(0);
  const mediaPicker: FakeMediaPicker = {
    selection: [],
    capture: takeSelection,
    pickFromGallery: takeSelection,
    pickFiles: takeSelection,
  };
  return mediaPicker;
}
