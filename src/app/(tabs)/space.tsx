export { ErrorBoundary } from '@/components/layout/error-boundary';
export { SpaceScreen as default } from '@/components/space/space-screen';
