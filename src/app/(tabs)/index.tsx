export { ErrorBoundary } from '@/components/layout/error-boundary';
export { PadScreen as default } from '@/components/pad/pad-screen';
