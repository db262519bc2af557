import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoredShare = {
  id: string;
  /** A `file://` URI that ends with a slash. */
  directoryUri: string;
  /** The content of the directory's manifest.json. */
  manifestJson: string;
};

export interface Spec extends TurboModule {
  getStoredShares(): Promise<StoredShare[]>;
  deleteShare(shareId: string): Promise<void>;
  /** Writes a file for the iOS extension, or deletes it if `content` is null. */
  setExtensionFile(fileName: string, content: string | null): Promise<void>;
  /** Android emits it for each share that is stored after the first `getStoredShares` call. */
  readonly onShareStored: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeShareTarget');
