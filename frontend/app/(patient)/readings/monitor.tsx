export { MonitorScreen as default } from '../../../components/condition/MonitorScreen';
