import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type PropsWithChildren,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { SheetHostContext } from './SheetHost';
import { dismissToasts } from './toast';

interface SheetLifecycle {
  modalRef: RefObject<BottomSheetModal | null>;
  Container: ComponentType<PropsWithChildren>;
  handleDismiss(): void;
}

/** A sheet stays on screen while it animates out. Meanwhile it must neither take nor block touches. */
function createContainer(isOpenStore: StoreApi<boolean>): ComponentType<PropsWithChildren> {
  return function SheetContainer({ children }) {
    const isOpen = useStore(isOpenStore);
    return (
      <View
        aria-hidden={!isOpen}
        accessibilityViewIsModal={isOpen}
        style={StyleSheet.absoluteFill}
        pointerEvents={isOpen ? 'box-none' : 'none'}
      >
        {children}
      </View>
    );
  };
}

/** Ties an imperative `BottomSheetModal` to the calling component: it is presented for as long as that is mounted. */
export function useSheetLifecycle(onClose: () => void): SheetLifecycle {
  const modalRef = useRef<BottomSheetModal>(null);
  const { setOpenCount } = use(SheetHostContext);
  const [isOpenStore] = useState(() => createStore(() => true));
  const [Container] = useState(() => createContainer(isOpenStore));

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    dismissToasts();
    isOpenStore.setState(true);
    modalRef.current?.present();
    setOpenCount((count) => count + 1);
    // Listeners run in reverse order, so the top sheet closes first.
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
        : null;
    return () => {
      backSubscription?.remove();
      isOpenStore.setState(false);
      setOpenCount((count) => count - 1);
    };
  }, [isOpenStore, setOpenCount]);

  // The modal also reports the dismissal that follows an unmount, when another sheet may already be open.
  function handleDismiss(): void {
    if (isOpenStore.getState()) onClose();
  }

  return { modalRef, Container, handleDismiss };
}
