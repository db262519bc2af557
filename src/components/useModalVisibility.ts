import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/**
 * Returns whether an open modal should be drawn. A modal is above every screen, so it is hidden
 * while another screen, such as an incoming call, covers the screen that opened it.
 */
export function useModalVisibility(isOpen: boolean): boolean {
  // Unlike `useNavigation`, the context is optional, so a modal also works outside a screen.
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isOpen || !navigation) return undefined;
    const unsubscribeBlur = navigation.addListener('blur', () => setIsCovered(true));
    const unsubscribeFocus = navigation.addListener('focus', () => setIsCovered(false));
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
      setIsCovered(false);
    };
  }, [isOpen, navigation]);

  return isOpen && !isCovered;
}
