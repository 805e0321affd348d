import { Platform } from 'react-native';
import type { IconName } from '@/components/ui/icon';

export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.pad', icon: 'chart-bubble' },
  { routeName: 'presets', href: '/presets', labelKey: 'tabs.presets', icon: 'bookmark-multiple-outline' },
  { routeName: 'music', href: '/music', labelKey: 'tabs.music', icon: 'music-note' },
  { routeName: 'space', href: '/space', labelKey: 'tabs.space', icon: 'orbit' },
  { routeName: 'output', href: '/output', labelKey: 'tabs.output', icon: 'tune-vertical' },
  { routeName: 'settings', href: '/settings', labelKey: 'tabs.settings', icon: 'cog-outline' },
] as const satisfies readonly { routeName: string; href: string; labelKey: string; icon: IconName }[];

/** iOS gives the `tab` role no trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TabBarProps {
  activeRouteName: string | undefined;
}
