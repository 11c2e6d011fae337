export { CycleReportScreen as default } from '../../../../components/report/CycleReportScreen';
