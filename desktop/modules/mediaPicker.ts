import type { MediaPicker, PickedFile } from '../../src/native/mediaPicker';
import { describeFile, prepareMedia } from './mediaProcessing';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;

function chooseFiles(options: InputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** Processes one file at a time, since each decoded photo takes tens of megabytes. */
async function prepareAll(files: File[]): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of files) {
    pickedFiles.push(await prepareMedia(file));
  }
  return pickedFiles;
}

export const mediaPicker: MediaPicker = {
  async capture(mediaType) {
    const accept = mediaType === 'photo' ? 'image/*' : 'video/*';
    return prepareAll(await chooseFiles({ accept, capture: 'environment' }));
  },
  async pickFromGallery({ maxCount, allowsVideos }) {
    const accept = allowsVideos ? 'image/*,video/*' : 'image/*';
    const files = await chooseFiles({ accept, multiple: maxCount > 1 });
    return prepareAll(files.slice(0, maxCount));
  },
  async pickFiles() {
    return (await chooseFiles({ multiple: true })).map(describeFile);
  },
};
