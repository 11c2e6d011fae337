export { ClosedScreen as default } from '../components/auth/ClosedScreen';
