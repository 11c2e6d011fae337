export { ReportsLayout as default } from '../../../../components/report/ReportsLayout';

export const unstable_settings = { anchor: 'index' };
