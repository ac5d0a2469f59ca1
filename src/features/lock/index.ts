export { unlockAfterSignIn } from './services/lockActions';
export { lockPreference } from './store/lockStore';
