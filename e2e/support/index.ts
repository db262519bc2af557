export { expect } from '@playwright/test';

export { accounts, type Account } from './accounts';
export { getResponseData, type Api, type ApiSession, type Credentials } from './api';
export type { AppPage } from './app';
export { getPlaybacks, isMicrophoneLive, measureReceivedEnergy } from './audio';
export type { DevServer, Push } from './devServer';
export { test } from './fixtures';
export {
  createTestFile,
  createTestImage,
  createTestVideo,
  readTestVoice,
  type TestFile,
} from './media';
export { readQrCode } from './qrCode';
