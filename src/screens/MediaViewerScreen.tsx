import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { MeasuredView } from '../media/MeasuredView';
import { getAttachmentSummary } from '../media/attachmentSummary';
import { ViewerCaption } from '../media/viewer/ViewerCaption';
import { ViewerFrame } from '../media/viewer/ViewerFrame';
import { ViewerOverlay } from '../media/viewer/ViewerOverlay';
import { ViewerPage } from '../media/viewer/ViewerPage';
import { ViewerPager } from '../media/viewer/ViewerPager';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

/** The visible page and one on each side, which limits what a poor connection downloads. */
const MOUNTED_PAGE_COUNT = 3;

export function MediaViewerScreen({ navigation, route }: RootScreenProps<'MediaViewer'>) {
  const { attachments, initialIndex, details = [] } = route.params;
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  if (!attachment) return null;

  return (
    <ViewerFrame
      title={getAttachmentSummary(attachment, 1, t)}
      attachment={attachment}
      details={details[index]}
    >
      <MeasuredView>
        {size => (
          <>
            <Gallery
              ref={galleryRef}
              data={attachments}
              initialIndex={initialIndex}
              windowSize={MOUNTED_PAGE_COUNT}
              gap={spacing.lg}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
              onSwipe={direction => direction === 'down' && navigation.goBack()}
              renderItem={item => <ViewerPage attachment={item} containerSize={size} />}
            />
            <ViewerOverlay attachment={attachment} details={details[index]} />
          </>
        )}
      </MeasuredView>
      {details.some(({ caption }) => caption) && (
        <ViewerCaption key={index} caption={details[index]?.caption} />
      )}
      {attachments.length > 1 && (
        <ViewerPager
          index={index}
          itemCount={attachments.length}
          onIndexChange={nextIndex => galleryRef.current?.setIndex(nextIndex)}
        />
      )}
    </ViewerFrame>
  );
}
