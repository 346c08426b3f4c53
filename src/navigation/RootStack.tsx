import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { usePalette } from '../context/ThemeContext';
import { usePrefersReducedMotion } from '../hooks/usePrefersReducedMotion';
import { AssetDetailScreen } from '../screens/AssetDetail/AssetDetailScreen';
import { AssetListScreen } from '../screens/AssetList/AssetListScreen';
import { LabelPreviewScreen } from '../screens/LabelPreview/LabelPreviewScreen';
import { TemplateEditorScreen } from '../screens/TemplateEditor/TemplateEditorScreen';
import type { RootStackParamList } from '../types/navigation';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface Props {
  initialState: NavigationState | undefined;
  onStateChange: (state: NavigationState | undefined) => void;
}

export function RootStack({ initialState, onStateChange }: Props): ReactElement {
  const { page } = usePalette();
  const animation = usePrefersReducedMotion() ? 'fade' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <NavigationContainer theme={theme} initialState={initialState} onStateChange={onStateChange}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="AssetList" component={AssetListScreen} />
        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen name="LabelPreview" component={LabelPreviewScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
