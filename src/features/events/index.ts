export { EventLoader } from './components/EventLoader';
export { EventSummary } from './components/EventSummary';
export { useEventText } from './core/useEventText';
