export { ErrorBoundary } from '@/components/layout/error-boundary';
export { PlayerScreen as default } from '@/components/player/player-screen';
