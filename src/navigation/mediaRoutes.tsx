import type { Attachment } from '../api/types';
import type { ViewerDetails } from '../media/useMediaViewer';
import type { PickedFile } from '../native/mediaPicker';
import { MediaViewerScreen } from '../screens/MediaViewerScreen';
import { SendMediaScreen } from '../screens/SendMediaScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { VideoScreen } from '../screens/VideoScreen';
import type { IncomingShare } from '../transfers/usePendingShare';
import type { RootStack } from './routes';

export type MediaRouteParams = {
  SendMedia: { roomId: string; files: PickedFile[]; important?: boolean };
  /** `details` is parallel to `attachments`. */
  MediaViewer: { attachments: Attachment[]; initialIndex: number; details?: ViewerDetails[] };
  Video: { attachment: Attachment; details?: ViewerDetails };
  Share: { share: IncomingShare };
};

export function renderMediaRoutes(Stack: RootStack) {
  return (
    <>
      <Stack.Screen name="SendMedia" component={SendMediaScreen} />
      <Stack.Screen name="Share" component={ShareScreen} getId={({ params }) => params.share.id} />
      {/* The swipe-back gesture would conflict with paging and seeking. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
        <Stack.Screen name="Video" component={VideoScreen} />
      </Stack.Group>
    </>
  );
}
