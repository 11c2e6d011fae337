export { ConditionScreen as default } from '../../../components/condition/ConditionScreen';
