import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { createThemedStyles, radii, type ColorName } from '../theme';
import { getFileExtension } from './formats';

const FILE_TYPES: { extensions: string[]; icon: LucideIcon; color: ColorName }[] = [
  { extensions: ['PDF'], icon: FileText, color: 'danger' },
  { extensions: ['DOC', 'DOCX', 'TXT'], icon: FileText, color: 'accent' },
  { extensions: ['XLS', 'XLSX', 'CSV'], icon: FileSpreadsheet, color: 'success' },
  { extensions: ['ZIP', 'RAR', '7Z'], icon: FileArchive, color: 'warning' },
  { extensions: ['JPG', 'JPEG', 'PNG', 'HEIC', 'DWG'], icon: FileImage, color: 'accent' },
];

interface FileIconProps {
  fileName: string;
  size?: number;
}

export function FileIcon({ fileName, size = 44 }: FileIconProps) {
  const styles = useStyles();
  const extension = getFileExtension(fileName) ?? '';
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon
        icon={fileType?.icon ?? File}
        color={fileType?.color ?? 'accent'}
        size={Math.round(size * 0.55)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.pressed,
  },
}));
