export { PublicLayout as default } from '../../components/auth/PublicLayout';
