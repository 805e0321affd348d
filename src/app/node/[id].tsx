export { ErrorBoundary } from '@/components/layout/error-boundary';
export { NodeEditorScreen as default } from '@/components/node-editor/node-editor-screen';
