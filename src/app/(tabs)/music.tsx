export { ErrorBoundary } from '@/components/layout/error-boundary';
export { MusicScreen as default } from '@/components/music/music-screen';
