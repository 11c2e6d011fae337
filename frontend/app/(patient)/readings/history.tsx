export { HistoryScreen as default } from '../../../components/condition/HistoryScreen';
