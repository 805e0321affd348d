export { KeysScreen as default } from '@/components/keys/keys-screen';
export { ErrorBoundary } from '@/components/layout/error-boundary';
