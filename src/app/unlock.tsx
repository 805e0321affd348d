export { ErrorBoundary } from '@/components/layout/error-boundary';
export { UnlockScreen as default } from '@/components/unlock/unlock-screen';
