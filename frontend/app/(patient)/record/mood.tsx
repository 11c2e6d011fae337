export { MoodScreen as default } from '../../../components/record/MoodScreen';
