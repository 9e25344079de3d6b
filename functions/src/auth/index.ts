export { requestEmailCode, verifyEmailCode } from './emailSignIn';
