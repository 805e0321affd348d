export { ErrorBoundary } from '@/components/layout/error-boundary';
export { ImportScreen as default } from '@/components/presets/import-screen';
