export { DirectionsButton } from './components/DirectionsButton';
