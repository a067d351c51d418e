import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/**
 * Presents the modal behind the returned ref while the calling component is mounted,
 * and routes Android's Back button to `onClose` during that time.
 */
export function useSheetPresentation(onClose: () => void): RefObject<BottomSheetModal | null> {
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(onClose);

  // A layout effect's cleanup runs before the portal unmounts, so the last content stays for the exit animation.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  // Subscribe once: the newest listener runs first, so the topmost sheet closes first.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return modalRef;
}
