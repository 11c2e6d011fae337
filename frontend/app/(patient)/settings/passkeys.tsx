export { PasskeysScreen as default } from '../../../components/settings/SettingsPages';
