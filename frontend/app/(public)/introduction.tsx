export { IntroductionScreen as default } from '../../components/auth/IntroductionScreen';
