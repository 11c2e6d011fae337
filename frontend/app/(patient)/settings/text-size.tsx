export { TextSizeScreen as default } from '../../../components/settings/SettingsPages';
