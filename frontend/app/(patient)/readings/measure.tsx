export { MeasureScreen as default } from '../../../components/condition/MeasureScreen';
