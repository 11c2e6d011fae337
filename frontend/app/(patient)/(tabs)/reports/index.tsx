export { ReportsScreen as default } from '../../../../components/report/ReportsScreen';
