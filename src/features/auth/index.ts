export { useEmailSignInStore } from './store/emailSignInStore';
export { runWithRecentSignIn } from './store/recentSignInStore';
