import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Unlike the preset's mock, calls `onDismiss` after it closes, as iOS does. */
export function MockModal({ visible = true, onDismiss, children, ...modalProps }: ModalProps) {
  const wasVisible = useRef(visible);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') notifyDismissal();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? <View {...modalProps}>{children}</View> : null;
}
