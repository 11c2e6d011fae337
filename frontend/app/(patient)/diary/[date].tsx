export { DiaryDayScreen as default } from '../../../components/diary/DiaryDayScreen';
