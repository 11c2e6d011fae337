export { SurveysScreen as default } from '../../../components/survey/SurveysScreen';
