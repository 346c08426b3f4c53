import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Asset, AssetStatus } from './api';

export type AssetListFilter =
  | { kind: 'status'; status: AssetStatus }
  | { kind: 'location'; location: string }
  | { kind: 'expiringWarranty' };

export type TabParamList = {
  Dashboard: undefined;
  Search: { term: string } | undefined;
  Scan: undefined;
  Labels: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssetList: { filter: AssetListFilter };
  AssetDetail: { assetId: string };
  /** Without `templateId`, the default template is selected. */
  LabelPreview: { assets: Asset[]; templateId?: string };
  /** Creates a template unless given `templateId`. With `previewAssets`, saving previews them. */
  TemplateEditor: { templateId?: string; previewAssets?: Asset[] } | undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;
