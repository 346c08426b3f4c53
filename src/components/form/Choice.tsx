import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { Touchable } from '../ui/Touchable';

interface Props extends PropsWithChildren {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The role, state and haptic feedback of every selectable option; the caller draws it. */
export function Choice({ label, isSelected, onPress, ...touchableProps }: Props): ReactElement {
  const { haptics } = useDependencies();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      {...touchableProps}
    />
  );
}
