export { TeamScreen as default } from '../../../components/settings/SettingsPages';
