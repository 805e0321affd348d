import type { IconName } from '@/components/ui/icon';

export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.pad', icon: 'chart-bubble' },
  { routeName: 'presets', href: '/presets', labelKey: 'tabs.presets', icon: 'bookmark-multiple-outline' },
  { routeName: 'music', href: '/music', labelKey: 'tabs.music', icon: 'music-note' },
  { routeName: 'space', href: '/space', labelKey: 'tabs.space', icon: 'orbit' },
  { routeName: 'output', href: '/output', labelKey: 'tabs.output', icon: 'tune-vertical' },
  { routeName: 'settings', href: '/settings', labelKey: 'tabs.settings', icon: 'cog-outline' },
] as const satisfies readonly { routeName: string; href: string; labelKey: string; icon: IconName }[];

export interface TabBarProps {
  activeRouteName: string | undefined;
}
