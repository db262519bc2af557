import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** An upright JPEG of at most 2,048 px per side, in the temporary directory. */
export type JpegFile = {
  uri: string;
  bytes: number;
  width: number;
  height: number;
};

/** Each method takes a `file://` URI and resolves null if this device cannot decode it. */
export interface Spec extends TurboModule {
  convertPhoto(fileUri: string): Promise<JpegFile | null>;
  extractPoster(fileUri: string): Promise<JpegFile | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMedia');
