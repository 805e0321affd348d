export { ErrorBoundary } from '@/components/layout/error-boundary';
export { OutputScreen as default } from '@/components/output/output-screen';
