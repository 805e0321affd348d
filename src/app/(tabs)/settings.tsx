export { ErrorBoundary } from '@/components/layout/error-boundary';
export { SettingsScreen as default } from '@/components/settings/settings-screen';
