export { ErrorBoundary } from '../components/shell/ErrorBoundary';
export { RootLayout as default } from '../components/shell/RootLayout';
