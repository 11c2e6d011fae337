export { PermissionsScreen as default } from '../../../components/settings/SettingsPages';
