export { AcceptInvitationPage } from './ui/AcceptInvitationPage';
export { ChangePasswordPage } from './ui/ChangePasswordPage';
export { ForgotPasswordPage } from './ui/ForgotPasswordPage';
export { NotFoundPage } from './ui/NotFoundPage';
export { ResetPasswordPage } from './ui/ResetPasswordPage';
export { SignedOutGuard } from './ui/SignedOutGuard';
export { SignInPage } from './ui/SignInPage';
