export { ErrorBoundary } from '@/components/layout/error-boundary';
export { TourScreen as default } from '@/components/tour/tour-screen';
