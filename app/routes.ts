import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Log' | 'Patterns' | 'Settings', undefined>;

export type StackRoutes = Record<
  'Tabs' | 'QuickLog' | 'VisitSummary' | 'ManageLists' | 'About' | 'Licences',
  undefined
> &
  Record<'AttackDetail' | 'EditAttack', { id: string }>;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;
