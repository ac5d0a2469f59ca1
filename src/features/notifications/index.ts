export { PushPermissionCard } from './components/PushPermissionCard';
export { useSuppressedConversation } from './core/useSuppressedConversation';
export { isConversationFocused, showBanner } from './services/bannerActions';
export { listRegisteredTokens } from './services/deviceRegistration';
