export { PrivacyScreen as default } from '../ui/privacy/privacy-screen';
