export {
  emailSchema,
  newPasswordSchema,
  oneTimeCodeSchema,
  passwordSchema,
} from './lib/credentialSchemas';
export {
  useAcceptInvitation,
  useChangePassword,
  useRequestPasswordReset,
  useResetPassword,
  useSignIn,
  useSignOut,
} from './model/authMutations';
export { EmailField } from './ui/EmailField';
export { NewPasswordField } from './ui/NewPasswordField';
