export { DoorScreen } from './components/DoorScreen';
export { GuestSearch } from './components/GuestSearch';
