export { RecordLayout as default } from '../../../components/record/RecordLayout';
