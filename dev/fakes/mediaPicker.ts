import type { MediaPicker, PickedFile } from '../../src/native/mediaPicker';

export interface FakeMediaPicker extends MediaPicker {
  /** What the next picker returns. While it is empty, every picker is cancelled. */
  selection: PickedFile[];
  /** What the next `recoverCapture` returns. */
  interruptedCapture: PickedFile[];
}

export function createFakeMediaPicker(): FakeMediaPicker {
  const takeSelection = async () => mediaPicker.selection.splice(0);
  const mediaPicker: FakeMediaPicker = {
    selection: [],
    interruptedCapture: [],
    capture: takeSelection,
    recoverCapture: async () => mediaPicker.interruptedCapture.splice(0),
    pickFromGallery: takeSelection,
    pickFiles: takeSelection,
  };
  return mediaPicker;
}
