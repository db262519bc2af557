import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { usePendingShare } from '../transfers/usePendingShare';

/** Opens the share screen once for each item that another app shares. */
export function useShareNavigation() {
  const navigation = useNavigation();
  const share = usePendingShare();
  const openedShareIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!share || share.id === openedShareIdRef.current) return;
    openedShareIdRef.current = share.id;
    navigation.navigate('Share', { share });
  }, [navigation, share]);
}
