import { useNavigation } from '@react-navigation/native';
import ShareIcon from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import type { Attachment } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemeProvider } from '../../theme';
import { useAttachmentExport } from '../useAttachmentExport';

interface ViewerFrameProps {
  title: string;
  /** The attachment on display, which Share exports. */
  attachment: Attachment;
  children: ReactNode;
}

/** A full-screen frame that is dark in both themes. */
export function ViewerFrame({ title, attachment, children }: ViewerFrameProps) {
  const navigation = useNavigation();
  return (
    <ThemeProvider preference="dark">
      <StatusBar barStyle="light-content" />
      <Screen>
        <ScreenHeader
          title={title}
          onBack={navigation.goBack}
          actions={<ShareButton key={attachment.id} attachment={attachment} />}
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
