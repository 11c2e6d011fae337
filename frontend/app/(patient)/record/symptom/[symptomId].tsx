export { SymptomScreen as default } from '../../../../components/record/SymptomScreen';
