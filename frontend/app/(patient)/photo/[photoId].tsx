export { PhotoScreen as default } from '../../../components/record/PhotoScreen';
