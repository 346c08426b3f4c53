import { useEffect, useRef } from 'react';
import { type ModalProps, View } from 'react-native';

/** Unlike the Jest preset's mock, this one calls `onDismiss` after closing, as iOS does. */
export default function MockModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) {
      onDismiss?.();
    }
    wasVisibleRef.current = visible;
  });

  return visible ? <View testID="modal">{children}</View> : null;
}
