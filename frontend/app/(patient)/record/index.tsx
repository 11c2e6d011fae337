export { ChecklistScreen as default } from '../../../components/record/ChecklistScreen';
