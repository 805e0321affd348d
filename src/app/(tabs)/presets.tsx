export { ErrorBoundary } from '@/components/layout/error-boundary';
export { PresetsScreen as default } from '@/components/presets/presets-screen';
