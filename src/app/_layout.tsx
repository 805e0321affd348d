export { ErrorBoundary } from '@/components/layout/error-boundary';
export { RootNavigator as default } from '@/components/layout/root-navigator';

// Keeps the tabs under a screen that a link opened.
export const unstable_settings = { anchor: '(tabs)' };
