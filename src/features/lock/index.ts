export { unlockAfterSignIn } from './services/lockActions';
