import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import {
  Animated,
  Modal,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { usePresenceAnimation } from '../../hooks/usePresenceAnimation';
import { fixedColors } from '../../theme/palette';

const OFFSETS_Y = { bottom: 96, center: 12 };

export interface OverlayState {
  isVisible: boolean;
  /** Called for the backdrop, the close or cancel button and the Android back button. */
  onRequestClose: () => void;
  /** Called once the modal has gone. Open another modal from here: iOS cannot stack them. */
  onClosed?: () => void;
}

interface Props extends OverlayState, PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  style: StyleProp<ViewStyle>;
}

/** The modal, backdrop and motion that sheets and dialogs share. */
export function Overlay({
  isVisible,
  onRequestClose,
  onClosed,
  label,
  position,
  style,
  children,
}: Props): ReactElement {
  const { isMounted, opacity, translateY } = usePresenceAnimation(isVisible, OFFSETS_Y[position]);
  const wasMountedRef = useRef(isMounted);

  // Android's Modal has no onDismiss event.
  useEffect(() => {
    if (Platform.OS === 'android' && wasMountedRef.current && !isMounted) {
      onClosed?.();
    }
    wasMountedRef.current = isMounted;
  }, [isMounted, onClosed]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isMounted}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <View style={styles[position]} onAccessibilityEscape={onRequestClose}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
          <Pressable tabIndex={-1} style={styles.backdrop} onPress={onRequestClose} />
        </Animated.View>
        <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
          {children}
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
});
