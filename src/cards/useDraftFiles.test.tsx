import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { renderHookWithApp } from '../../dev/testing/renderWithApp';
import { AppProviders } from '../AppProviders';
import { formDraftChanged } from './formDraftsSlice';
import { useDraftFiles } from './useDraftFiles';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function renderDraftFiles() {
  const app = await renderHookWithApp(() => useDraftFiles('handover/r1', 2));
  const addPhotos = (...contents: string[]) =>
    act(() =>
      app.result.current.addFiles(
        contents.map(content => ({
          ...app.nativeModules.files.createSource('site.jpg', 'image/jpeg', content),
          kind: 'image',
        }))
      )
    );
  return { ...app, addPhotos };
}

test('photos past the limit are left out with the reason', async () => {
  const { result, addPhotos } = await renderDraftFiles();

  await addPhotos('first', 'second', 'third');

  expect(result.current.files).toHaveLength(2);
  expect(result.current.refusalMessage).toBe('You can attach up to 2. The rest were left out.');
});

test('an empty file is refused by name', async () => {
  const { result, addPhotos } = await renderDraftFiles();

  await addPhotos('');

  expect(result.current.files).toEqual([]);
  expect(result.current.refusalMessage).toMatch(/^site\.jpg: /);
});

test('removing a photo deletes its copy', async () => {
  const { result, addPhotos, nativeModules } = await renderDraftFiles();
  await addPhotos('first');

  await act(async () => result.current.removeFile(result.current.files[0]!));

  expect(await nativeModules.files.list('staging')).toEqual([]);
});

test('a photo taken while the system ended the process joins the draft', async () => {
  const { services, nativeModules } = await renderDraftFiles();
  const source = nativeModules.files.createSource('camera.jpg', 'image/jpeg', 'pixels');
  nativeModules.mediaPicker.interruptedCapture = [{ ...source, kind: 'image' }];
  await act(async () =>
    services.store.dispatch(formDraftChanged({ key: 'handover/r2', isCapturing: true }))
  );

  const { result } = renderHook(() => useDraftFiles('handover/r2', 2), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <SafeAreaProvider initialMetrics={METRICS}>
        <AppProviders services={services} nativeModules={nativeModules}>
          {children}
        </AppProviders>
      </SafeAreaProvider>
    ),
  });

  await waitFor(() => expect(result.current.files).toMatchObject([{ name: 'camera.jpg' }]));
});
