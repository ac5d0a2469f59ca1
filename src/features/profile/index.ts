export { LanguageRow } from './components/LanguageRow';
export { SignOutButton } from './components/SignOutButton';
