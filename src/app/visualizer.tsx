export { ErrorBoundary } from '@/components/layout/error-boundary';
export { VisualizerScreen as default } from '@/components/visualizer/visualizer-screen';
