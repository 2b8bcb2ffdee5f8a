export { AgreementScreen } from './screens/agreement.screen';
export { CameraDeniedScreen } from './screens/camera-denied.screen';
export { LicenseScreen } from './screens/license.screen';
export { NewPasswordScreen } from './screens/new-password.screen';
export { PermissionsScreen } from './screens/permissions.screen';
export { ScannerScreen } from './screens/scanner.screen';
export { SetupScreen } from './screens/setup.screen';
