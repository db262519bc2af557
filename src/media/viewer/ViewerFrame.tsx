import { useNavigation } from '@react-navigation/native';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import type { Attachment } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDateTime } from '../../i18n/dateFormats';
import { SafetyButton } from '../../safety/SafetyButton';
import { ThemeProvider } from '../../theme';
import { useUserNames } from '../../users/useUserNames';
import { useAttachmentExport } from '../useAttachmentExport';
import type { ViewerDetails } from '../useMediaViewer';

interface ViewerFrameProps {
  /** Shown unless `details` says who sent the attachment and when. */
  title: string;
  /** The attachment on display, which Share exports. */
  attachment: Attachment;
  details?: ViewerDetails;
  children: ReactNode;
}

/** A full-screen frame that is dark in both themes. */
export function ViewerFrame({ title, attachment, details, children }: ViewerFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useUserNames();
  const { source, sentAt } = details ?? {};
  return (
    <ThemeProvider preference="dark">
      <StatusBar barStyle="light-content" />
      <Screen>
        <ScreenHeader
          title={source && sentAt ? getName(source.userId) : title}
          subtitle={sentAt && formatDateTime(new Date(sentAt), t)}
          onBack={navigation.goBack}
          actions={
            <>
              {source && <SafetyButton {...source} />}
              <ShareButton key={attachment.id} attachment={attachment} />
            </>
          }
        />
        {children}
      </Screen>
    </ThemeProvider>
  );
}

function ShareButton({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { file, exportFile } = useAttachmentExport(attachment, 'shareFile');
  return (
    <IconButton
      icon={ShareIcon}
      label={t('media.viewer.share')}
      disabled={file.isDownloading}
      onPress={exportFile}
    />
  );
}
