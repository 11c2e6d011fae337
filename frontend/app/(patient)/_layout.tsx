export { PatientLayout as default } from '../../components/shell/PatientLayout';

export const unstable_settings = { anchor: '(tabs)' };
